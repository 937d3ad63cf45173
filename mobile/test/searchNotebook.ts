import { randomUUID } from 'node:crypto';
import type { AttachmentRow, TaskRow } from '../src/db/entities';
import { insertRow } from '../src/db/writeRow';
import { indexNextBatch } from '../src/features/search/searchIndexer';
import { searchNotebook } from '../src/features/search/searchRepository';
import { createNotebook } from './notebook';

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
