export const NEWS_TABLES_SQL = `
  CREATE TABLE news_lists (channel TEXT PRIMARY KEY, pages TEXT NOT NULL);
  CREATE TABLE news_reads (article_id TEXT PRIMARY KEY);
`;
