export const CORE_TABLES_SQL = `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE query_cache (key TEXT PRIMARY KEY, data TEXT NOT NULL, updated_at INTEGER NOT NULL);
  CREATE TABLE checklists (
    procedure_id TEXT PRIMARY KEY,
    done_docs TEXT NOT NULL,
    case_answers TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
`;
