import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { getClientNetwork } from '../../functions/src/http/client-identity';
import { readChunks, writeChunks } from '../../functions/src/shared/chunks';
import { readSettings } from '../../functions/src/shared/settings';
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

it('names a missing setting', () => {
  expect(() => readSettings({}, z.object({ SMTP_HOST: z.string() }))).toThrow(
    'SMTP_HOST is not set',
  );
});

it('names a malformed setting without its value', () => {
  const schema = z.object({ HASH_SECRET: z.string().min(32) });
  expect(() => readSettings({ HASH_SECRET: 'hunter2' }, schema)).toThrow(
    /^(?!.*hunter2).*HASH_SECRET is malformed/,
  );
});

it.each([
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa::1', '8193:3512:0:1'],
])('identifies the client of X-Forwarded-For "%s"', (header, expected) => {
  expect(getClientNetwork({ get: () => header })).toBe(expected);
});
