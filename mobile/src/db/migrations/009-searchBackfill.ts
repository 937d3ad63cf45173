// Migration 003 added no entries for the rows that were already stored. The indexer adds their text.
// This repeats the key formula of `searchEntries.ts`, because a released migration must not change.
export const addMissingSearchEntries = `
WITH storedRows (entity, id, tabId, date) AS (
    SELECT 'page', id, tabId, date FROM pages
    UNION ALL
    SELECT 'task', id, tabId,
      iif(allDay AND dueAt IS NOT NULL, date(dueAt), date(coalesce(dueAt, updatedAt), 'localtime'))
    FROM tasks
    UNION ALL
    SELECT 'attachment', attachments.id, tabId, date FROM attachments JOIN pages ON pages.id = pageId),
  missingRows AS (
    SELECT *, CAST(julianday(date) AS INTEGER) * 65536 AS dayKey FROM storedRows
    WHERE NOT EXISTS (
      SELECT 1 FROM searchEntries WHERE id = storedRows.id AND entity = storedRows.entity))
INSERT INTO searchEntries (key, entity, id, tabId, text)
SELECT
  coalesce((SELECT max(key) FROM searchEntries WHERE key BETWEEN dayKey AND dayKey + 65535), dayKey)
    + row_number() OVER (PARTITION BY dayKey),
  entity, id, tabId, ''
FROM missingRows;
`;
