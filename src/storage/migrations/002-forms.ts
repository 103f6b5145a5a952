export const FORM_TABLES_SQL = `
  CREATE TABLE form_drafts (
    id TEXT PRIMARY KEY,
    form_code TEXT NOT NULL,
    fields TEXT NOT NULL,
    step_id TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE blank_forms (code TEXT PRIMARY KEY, version TEXT NOT NULL, sha256 TEXT NOT NULL);
`;
