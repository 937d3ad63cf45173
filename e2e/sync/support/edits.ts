import type { Database } from '../../../mobile/src/db/database';
import { insertRow } from '../../../mobile/src/db/writeRow';
import { serializeBody, type BodyNode } from '../../../mobile/src/features/editor/body';
import type { EditorSession } from '../../../mobile/src/features/editor/EditorSession';
import { createPage } from '../../../mobile/src/features/pages/pagesRepository';
import { createTab } from '../../../mobile/src/features/tabs/tabsRepository';
import { createTask } from '../../../mobile/src/features/tasks/tasksRepository';

export const PAGE_DATE = '2027-01-08';

function buildBlocks(text: string): BodyNode[] {
  return [{ type: 'paragraph', content: [{ type: 'text', text }] }];
}

export function addTab(database: Database, name: string) {
  return createTab(database, { name, colour: '#2563eb' });
}

export function addPage(database: Database, tabId: string, text: string) {
  const content = { title: '', ...serializeBody(buildBlocks(text)) };
  return createPage(database, { tabId, date: PAGE_DATE, content });
}

export async function saveText(session: EditorSession, text: string) {
  session.applySplice({ index: 0, deleteCount: 1, blocks: buildBlocks(text) });
  if (!(await session.save())) throw new Error(`saving page ${session.pageId} failed`);
}

export function addDailyTask(database: Database, tabId: string, title: string) {
  return createTask(database, {
    tabId,
    title,
    dueAt: `${PAGE_DATE}T00:00:00.000Z`,
    allDay: 1,
    recurRule: 'daily',
  });
}

/** Adds a sketch with its document and a photo that it owns. */
export function addSketch(database: Database, pageId: string) {
  return database.runTransaction(async (transaction) => {
    const id = transaction.generateId();
    const file = {
      pageId,
      mime: 'image/png',
      sizeBytes: 3,
      durationSec: null,
      createdAt: transaction.startedAt,
      remoteKey: null,
      localUri: 'attachments/file.png',
      uploadState: 'pending',
    } as const;
    await insertRow(transaction, 'attachment', {
      ...file,
      id,
      kind: 'sketch',
      name: 'Sketch',
      ownerAttachmentId: null,
    });
    await insertRow(transaction, 'attachment', {
      ...file,
      id: transaction.generateId(),
      kind: 'photo',
      name: 'Photo',
      ownerAttachmentId: id,
    });
    await insertRow(transaction, 'sketchDoc', {
      id,
      strokesJson: '[]',
      imagesJson: '[]',
      labelsJson: '[]',
    });
  });
}
