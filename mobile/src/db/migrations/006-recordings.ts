export const createPendingRecordingsTable = `
-- The recordings of this device that are not attached yet. Never synced.
CREATE TABLE pendingRecordings (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL,
  path TEXT NOT NULL,
  mime TEXT NOT NULL,
  bytesPerSecond REAL NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
`;
