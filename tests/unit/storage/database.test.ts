import path from 'node:path';
import { openDatabase } from '../../../src/storage/database';
import { MIGRATIONS } from '../../../src/storage/migrations';
import { createChecklistStore } from '../../../src/stores/checklist-store';
import { createTestSqlDriver } from '../../support/sql-driver';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";

function createDriver() {
  return createTestSqlDriver(path.join(createTemporaryDirectory(), 'test.db'));
}

it('applies every migration to a new database', async () => {
  const database = await openDatabase(createDriver());
  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('keeps stored rows through a later migration', async () => {
  const driver = createDriver();
  await (await openDatabase(driver, [CREATE_NOTES])).close();
  const database = await openDatabase(driver, [CREATE_NOTES, 'ALTER TABLE notes ADD tag TEXT;']);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'first', tag: null }]);
});

it('rolls a failed migration back', async () => {
  const driver = createDriver();
  await expect(
    openDatabase(driver, [CREATE_NOTES, 'DELETE FROM notes; INVALID;']),
  ).rejects.toThrow();
  const database = await openDatabase(driver, [CREATE_NOTES]);
  expect(await database.execute('SELECT * FROM notes')).toHaveLength(1);
});

it('does not roll back a write made during another caller’s failing transaction', async () => {
  const database = await openDatabase(createDriver(), [CREATE_NOTES]);
  const failingTransaction = database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM notes');
    throw new Error('Task failed');
  });
  await Promise.allSettled([
    failingTransaction,
    database.execute("INSERT INTO notes VALUES ('second')"),
  ]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});

it('rejects a write after closing', async () => {
  const database = await openDatabase(createDriver(), [CREATE_NOTES]);
  await database.close();
  await expect(database.execute('DELETE FROM notes')).rejects.toThrow('The session is closed');
});

it('reverts a checked item when it cannot be saved', async () => {
  const database = await openDatabase(createDriver());
  const store = await createChecklistStore(database);
  await store.getState().updateChecklist('sample', { doneDocs: ['photo'] });
  await database.execute('PRAGMA query_only = ON');
  await Promise.allSettled([store.getState().updateChecklist('sample', { doneDocs: [] })]);
  expect(store.getState().checklists.sample.doneDocs).toEqual(['photo']);
});
