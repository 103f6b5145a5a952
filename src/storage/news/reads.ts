import type { SqlExecutor } from '../database';

const MAX_READ_COUNT = 1000;

export async function listReadArticleIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ article_id: string }>('SELECT article_id FROM news_reads');
  return rows.map((row) => row.article_id);
}

/** Retains the `MAX_READ_COUNT` most recently read ids. */
export async function saveReadArticleId(database: SqlExecutor, articleId: string): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO news_reads VALUES (?)', [articleId]);
  await database.execute(
    'DELETE FROM news_reads WHERE rowid NOT IN (SELECT rowid FROM news_reads ORDER BY rowid DESC LIMIT ?)',
    [MAX_READ_COUNT],
  );
}
