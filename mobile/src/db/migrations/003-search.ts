// Each entry is either in `searchIndex` or in `unindexedSearchKeys`. The triggers maintain that.
const REMOVE_OLD_ENTRY = `
  INSERT INTO searchIndex (searchIndex, rowid, text) SELECT 'delete', old.key, old.text
    WHERE NOT EXISTS (SELECT 1 FROM unindexedSearchKeys WHERE key = old.key);
  DELETE FROM unindexedSearchKeys WHERE key = old.key;`;
const ENQUEUE_NEW_ENTRY = 'INSERT INTO unindexedSearchKeys (key) VALUES (new.key);';

export const createSearchTables = `
CREATE TABLE searchEntries (
  key INTEGER PRIMARY KEY,
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  tabId TEXT NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (id, entity)
) STRICT;

CREATE TABLE unindexedSearchKeys (key INTEGER PRIMARY KEY) STRICT;

CREATE VIRTUAL TABLE searchIndex USING fts5(
  text, content = searchEntries, content_rowid = key,
  tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0
);

CREATE TRIGGER searchEntryInserted AFTER INSERT ON searchEntries BEGIN ${ENQUEUE_NEW_ENTRY} END;
CREATE TRIGGER searchEntryDeleted AFTER DELETE ON searchEntries BEGIN ${REMOVE_OLD_ENTRY} END;
CREATE TRIGGER searchEntryUpdated AFTER UPDATE ON searchEntries
  BEGIN ${REMOVE_OLD_ENTRY} ${ENQUEUE_NEW_ENTRY} END;

CREATE TRIGGER deletePageSearchEntry AFTER DELETE ON pages
  BEGIN DELETE FROM searchEntries WHERE id = old.id AND entity = 'page'; END;
CREATE TRIGGER deleteTaskSearchEntry AFTER DELETE ON tasks
  BEGIN DELETE FROM searchEntries WHERE id = old.id AND entity = 'task'; END;
CREATE TRIGGER deleteAttachmentSearchEntry AFTER DELETE ON attachments
  BEGIN DELETE FROM searchEntries WHERE id = old.id AND entity = 'attachment'; END;
`;
