// The tables have no foreign keys, because sync can deliver a child before its parent.
// Large text columns come last, so that list queries do not read their overflow pages.
export const createNotebookTables = `
CREATE TABLE tabs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  colour TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT
) STRICT;

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  tabId TEXT NOT NULL,
  date TEXT NOT NULL,
  title TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  version INTEGER NOT NULL DEFAULT 0,
  conflictOfPageId TEXT,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  plainText TEXT NOT NULL,
  bodyJson TEXT NOT NULL
) STRICT;
CREATE INDEX pagesByTab ON pages (tabId, deletedAt, date, sortOrder, id);
CREATE INDEX pagesInTrash ON pages (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  tabId TEXT NOT NULL,
  pageId TEXT,
  title TEXT NOT NULL,
  dueAt TEXT,
  allDay INTEGER NOT NULL,
  priority TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  status TEXT NOT NULL,
  completedAt TEXT,
  recurRule TEXT NOT NULL,
  recurInterval INTEGER NOT NULL,
  seriesId TEXT,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  notes TEXT NOT NULL
) STRICT;
CREATE INDEX tasksByTab ON tasks (tabId, deletedAt, status);
CREATE INDEX tasksInTrash ON tasks (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL,
  ownerAttachmentId TEXT,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  mime TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  durationSec INTEGER,
  remoteKey TEXT,
  localUri TEXT,
  uploadState TEXT NOT NULL DEFAULT 'pending',
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT
) STRICT;
CREATE INDEX attachmentsByPage ON attachments (pageId, createdAt);
CREATE INDEX attachmentsByOwner ON attachments (ownerAttachmentId)
  WHERE ownerAttachmentId IS NOT NULL;
CREATE INDEX attachmentsInTrash ON attachments (deletedAt) WHERE deletedAt IS NOT NULL;

CREATE TABLE sketchDocs (
  id TEXT PRIMARY KEY,
  updatedAt TEXT NOT NULL,
  imagesJson TEXT NOT NULL,
  labelsJson TEXT NOT NULL,
  strokesJson TEXT NOT NULL
) STRICT;

CREATE TABLE erasedRows (
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (entity, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL) STRICT;

-- A row is live when neither it nor any of its ancestors is in Trash.
CREATE VIEW liveTabs AS SELECT * FROM tabs WHERE deletedAt IS NULL;

CREATE VIEW livePages AS
  SELECT pages.* FROM pages JOIN liveTabs ON liveTabs.id = pages.tabId
  WHERE pages.deletedAt IS NULL;

CREATE VIEW liveTasks AS
  SELECT tasks.* FROM tasks JOIN liveTabs ON liveTabs.id = tasks.tabId
  WHERE tasks.deletedAt IS NULL;

-- A photo that a sketch owns is reached through the sketch and is listed nowhere else.
CREATE VIEW liveAttachments AS
  SELECT attachments.* FROM attachments JOIN livePages ON livePages.id = attachments.pageId
  WHERE attachments.deletedAt IS NULL AND attachments.ownerAttachmentId IS NULL;
`;
