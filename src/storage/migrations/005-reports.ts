export const REPORT_TABLES_SQL = `
  CREATE TABLE reports (
    local_id TEXT PRIMARY KEY,
    server_id TEXT,
    department_code TEXT NOT NULL,
    category TEXT NOT NULL,
    description TEXT NOT NULL,
    lat REAL,
    lng REAL,
    address TEXT,
    photo_path TEXT,
    status TEXT NOT NULL DEFAULT 'queued',
    created_at TEXT NOT NULL,
    sent_at TEXT,
    deadline_at TEXT,
    forwarded_at TEXT,
    forwarded_to TEXT,
    resolved_at TEXT,
    resolution_note TEXT,
    refusal TEXT,
    retry_at TEXT
  );
  CREATE INDEX reports_by_creation ON reports (created_at);
  CREATE INDEX reports_by_status ON reports (status);
  CREATE TABLE report_drafts (id TEXT PRIMARY KEY, draft TEXT NOT NULL);
`;
