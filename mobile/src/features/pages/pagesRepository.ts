import type { Database, Queryable, Transaction } from '../../db/database';
import type { PageRow } from '../../db/entities';
import {
  computeLastSortOrder,
  reorderRow,
  type Reordering,
  type SortedRow,
} from '../../db/sortOrder';
import { insertRow, updateRow } from '../../db/writeRow';
import { EMPTY_BODY } from '../editor/body';
import { enqueueBodyUpdate } from '../sync/outbox';
import { hasAccount } from '../sync/syncState';

export type PageLocation = Pick<PageRow, 'tabId' | 'date'>;
export type PageContent = Pick<PageRow, 'title' | 'bodyJson' | 'plainText'>;

export async function findPageContent(source: Queryable, id: string): Promise<PageContent | null> {
  const [content] = await source.query<PageContent>(
    'SELECT title, bodyJson, plainText FROM pages WHERE id = ?',
    [id],
  );
  return content ?? null;
}

export async function getPageContent(source: Queryable, id: string): Promise<PageContent> {
  const content = await findPageContent(source, id);
  if (!content) throw new Error(`page ${id} does not exist`);
  return content;
}

function listSortOrders(source: Queryable, { tabId, date }: PageLocation): Promise<SortedRow[]> {
  return source.query(
    'SELECT id, sortOrder FROM livePages WHERE tabId = ? AND date = ? ORDER BY sortOrder, id',
    [tabId, date],
  );
}

type NewPage = PageLocation & { content?: PageContent };

/** Adds a page after the others of its day, and returns its id. */
export async function appendPage(
  transaction: Transaction,
  { tabId, date, content = { title: '', ...EMPTY_BODY } }: NewPage,
): Promise<string> {
  const id = transaction.generateId();
  const sortOrder = computeLastSortOrder(await listSortOrders(transaction, { tabId, date }));
  await insertRow(transaction, 'page', { id, tabId, date, sortOrder, ...content });
  return id;
}

export function createPage(database: Database, newPage: NewPage): Promise<string> {
  return database.runTransaction((transaction) => appendPage(transaction, newPage));
}

/** `baseBodyJson` is the body that the edit started from. It defaults to the stored body. */
export function savePageContent(
  database: Database,
  id: string,
  changes: Partial<PageContent>,
  baseBodyJson?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [page] = await transaction.query('SELECT 1 FROM pages WHERE id = ?', [id]);
    const { bodyJson, plainText = '' } = changes;
    if (page) {
      await updateRow(transaction, 'page', id, changes, baseBodyJson);
    } else if (bodyJson !== undefined && (await hasAccount(transaction))) {
      // Another device purged the page. The server keeps this text in the Recovered Tab.
      const update = { bodyJson, plainText, updatedAt: transaction.startedAt };
      await enqueueBodyUpdate(transaction, id, { ...update, baseBodyJson: baseBodyJson ?? '' });
    }
  });
}

export function movePage(
  database: Database,
  { id, tabId, date }: PageLocation & { id: string },
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRow(transaction, 'page', id, { tabId, date }),
  );
}

export function reorderPage(
  database: Database,
  { id, toIndex, ...location }: Reordering & PageLocation,
): Promise<void> {
  return database.runTransaction(async (transaction) =>
    reorderRow(transaction, 'page', await listSortOrders(transaction, location), { id, toIndex }),
  );
}
