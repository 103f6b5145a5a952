export const VAULT_TABLES_SQL = `
  CREATE TABLE vault_documents (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    key_id TEXT NOT NULL,
    sealed_details TEXT NOT NULL,
    front_path TEXT NOT NULL,
    front_sha256 TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    thumbnail_sha256 TEXT NOT NULL,
    back_path TEXT,
    back_sha256 TEXT,
    expires_on TEXT,
    remind_days_before INTEGER NOT NULL CHECK (remind_days_before BETWEEN 0 AND 365),
    notification_id TEXT,
    remind_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
`;
