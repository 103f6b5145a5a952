export const LICENCE_TABLES_SQL = `
  CREATE TABLE licence_balance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    points INTEGER NOT NULL,
    checked_at TEXT NOT NULL
  );
  CREATE TABLE licence_lookup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    neph_number TEXT NOT NULL,
    exam_result TEXT,
    production_status TEXT,
    checked_at TEXT NOT NULL
  );
`;
