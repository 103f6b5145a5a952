import { randomBytes } from 'node:crypto';
import { readChunks, writeChunks } from '../../functions/src/shared/chunks';
import { startServer } from '../support/server';

it('reads back bytes that span several chunks', async () => {
  const { firestore } = (await startServer()).context;
  const parent = firestore.doc('files/large');
  const bytes = randomBytes(2_000_000);
  const chunkCount = await firestore.runTransaction(async (transaction) =>
    writeChunks(transaction, parent, bytes),
  );
  expect((await readChunks(parent, chunkCount)).equals(bytes)).toBe(true);
});
