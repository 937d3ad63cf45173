export const createSyncTables = `
-- One row while the database belongs to an account, and none otherwise.
CREATE TABLE syncState (
  userId TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  cursor TEXT NOT NULL DEFAULT '',
  lastPulledAt TEXT
) STRICT;

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  mutationId TEXT NOT NULL,
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  op TEXT NOT NULL,
  isSent INTEGER NOT NULL DEFAULT 0,
  rejectionCode TEXT,
  -- Set on body updates only.
  baseBodyHash TEXT,
  payloadJson TEXT NOT NULL
) STRICT;
CREATE INDEX outboxByRow ON outbox (id);
CREATE INDEX outboxRejections ON outbox (sequence) WHERE rejectionCode IS NOT NULL;

-- Rows that the user purged, until a pull brings the server's decision.
CREATE TABLE hiddenRows (
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (entity, id)
) STRICT, WITHOUT ROWID;
`;
