export const ALERT_TABLES_SQL = `
  CREATE TABLE alert_reads (
    alert_id TEXT PRIMARY KEY,
    severity TEXT NOT NULL,
    read_at INTEGER NOT NULL
  );
  CREATE TABLE alert_notifications (
    alert_id TEXT NOT NULL,
    severity TEXT NOT NULL,
    shown_at INTEGER NOT NULL,
    PRIMARY KEY (alert_id, severity)
  );
  CREATE TABLE push_confirmation (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    request_json TEXT NOT NULL,
    confirmed_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL,
    is_delivery_available INTEGER NOT NULL
  );
`;
