import { randomUUID } from 'node:crypto';
import type { Database } from '../src/db/database';
import type { AttachmentRow, TaskRow } from '../src/db/entities';
import { insertRow } from '../src/db/writeRow';
import { updateSearchEntries } from '../src/features/search/searchEntries';
import { indexNextBatch } from '../src/features/search/searchIndexer';
import { searchNotebook } from '../src/features/search/searchRepository';
import { createNotebook } from './notebook';

/** Stores pages with the text "pulled" without the write path, as a sync pull does. */
export function storePages(database: Database, tabId: string, ids: string[]) {
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      `INSERT INTO pages (id, tabId, date, title, sortOrder, updatedAt, plainText, bodyJson)
       SELECT value, ?, '2027-01-01', '', 0, ?, 'pulled', '{}' FROM json_each(?)`,
      [tabId, transaction.startedAt, JSON.stringify(ids)],
    );
    await updateSearchEntries(transaction, 'page', ids);
  });
}

export function buildPageIds(length: number) {
  return Array.from({ length }, (_, index) => `page-${index}`);
}

/** A notebook with builders for every kind of search result. */
export async function createSearchNotebook() {
  const notebook = await createNotebook();
  const { database } = notebook;

  async function addTask(fields: Partial<TaskRow> & Pick<TaskRow, 'title'>) {
    const id = randomUUID();
    await database.runTransaction((transaction) =>
      insertRow(transaction, 'task', {
        id,
        tabId: notebook.tabId,
        pageId: null,
        notes: '',
        dueAt: null,
        allDay: 0,
        priority: 'none',
        sortOrder: 0,
        status: 'open',
        completedAt: null,
        recurRule: 'none',
        recurInterval: 1,
        seriesId: null,
        ...fields,
      }),
    );
    return id;
  }

  async function addAttachment(
    fields: Partial<AttachmentRow> & Pick<AttachmentRow, 'pageId' | 'name'>,
  ) {
    const id = randomUUID();
    await database.runTransaction((transaction) =>
      insertRow(transaction, 'attachment', {
        id,
        ownerAttachmentId: null,
        kind: 'file',
        mime: 'application/pdf',
        sizeBytes: 1,
        durationSec: null,
        createdAt: transaction.startedAt,
        remoteKey: null,
        localUri: null,
        uploadState: 'pending',
        ...fields,
      }),
    );
    return id;
  }

  /** Returns the results of every batch. */
  async function listResults(query: string, tabId: string | null = null) {
    let batch = await searchNotebook(database, { query, tabId });
    const results = [...batch.results];
    while (batch.nextKey !== null) {
      batch = await searchNotebook(database, { query, tabId, beforeKey: batch.nextKey });
      results.push(...batch.results);
    }
    return results;
  }

  return {
    ...notebook,
    addTask,
    addAttachment,
    listResults,
    listResultIds: async (query: string) => (await listResults(query)).map(({ id }) => id),
    indexEntries: () => indexNextBatch(database),
  };
}
