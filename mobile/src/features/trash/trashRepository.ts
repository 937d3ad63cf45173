import type { Database, Queryable, Transaction } from '../../db/database';
import type { RowReference, Timestamp } from '../../db/entities';
import { listTrashedLineage } from '../../db/hierarchy';
import { purgeRows, updateRow } from '../../db/writeRow';
import type { LocalDate } from '../calendar/localDate';
import { PAGE_EXCERPT_SQL } from '../pages/pageListRepository';
import { listHiddenIds } from '../sync/purge';
import { hasAccount } from '../sync/syncState';
import { computeExpiryCutoff } from './retention';

interface TrashedRow {
  id: string;
  deletedAt: Timestamp;
  tabName: string;
  colour: string;
}

interface TrashedTab extends TrashedRow {
  entity: 'tab';
  pageCount: number;
  taskCount: number;
}

interface TrashedPage extends TrashedRow {
  entity: 'page';
  title: string;
  excerpt: string;
  date: LocalDate;
}

interface TrashedTask extends TrashedRow {
  entity: 'task';
  title: string;
}

interface TrashedAttachment extends TrashedRow {
  entity: 'attachment';
  name: string;
  mime: string;
  date: LocalDate;
}

export type TrashItem = TrashedTab | TrashedPage | TrashedTask | TrashedAttachment;

const TRASH_QUERIES = [
  `SELECT 'tab' AS entity, id, deletedAt, name AS tabName, colour,
     (SELECT count(*) FROM pages WHERE tabId = tabs.id AND pages.deletedAt IS NULL) AS pageCount,
     (SELECT count(*) FROM tasks WHERE tabId = tabs.id AND tasks.deletedAt IS NULL) AS taskCount
   FROM tabs WHERE deletedAt IS NOT NULL`,
  `SELECT 'page' AS entity, pages.id, pages.deletedAt, tabs.name AS tabName, colour,
     title, ${PAGE_EXCERPT_SQL} AS excerpt, date
   FROM pages JOIN tabs ON tabs.id = pages.tabId WHERE pages.deletedAt IS NOT NULL`,
  `SELECT 'task' AS entity, tasks.id, tasks.deletedAt, tabs.name AS tabName, colour, title
   FROM tasks JOIN tabs ON tabs.id = tasks.tabId WHERE tasks.deletedAt IS NOT NULL`,
  `SELECT 'attachment' AS entity, attachments.id, attachments.deletedAt, tabs.name AS tabName,
     colour, attachments.name, mime, date
   FROM attachments JOIN pages ON pages.id = attachments.pageId JOIN tabs ON tabs.id = pages.tabId
   WHERE attachments.deletedAt IS NOT NULL AND ownerAttachmentId IS NULL`,
];

/** Returns the rows that the user deleted, newest first. Their descendants are not listed. */
export async function listTrashItems(source: Queryable): Promise<TrashItem[]> {
  const itemsByEntity = await Promise.all(TRASH_QUERIES.map((sql) => source.query<TrashItem>(sql)));
  const hiddenIds = new Set(await listHiddenIds(source));
  return itemsByEntity
    .flat()
    .filter(({ id }) => !hiddenIds.has(id))
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt));
}

export function moveToTrash(database: Database, { entity, id }: RowReference): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRow(transaction, entity, id, { deletedAt: transaction.startedAt }),
  );
}

/** Restores the row's ancestors too, so that it is visible again. */
async function restoreLineage(transaction: Transaction, reference: RowReference): Promise<void> {
  for (const { entity, id } of await listTrashedLineage(transaction, reference)) {
    await updateRow(transaction, entity, id, { deletedAt: null });
  }
}

export function restoreFromTrash(database: Database, reference: RowReference): Promise<void> {
  return database.runTransaction((transaction) => restoreLineage(transaction, reference));
}

export function purgeTrashItems(database: Database, references: RowReference[]): Promise<void> {
  return database.runTransaction((transaction) => purgeRows(transaction, references));
}

/** Does nothing with an account, because the server then purges. */
export function purgeExpiredTrash(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await hasAccount(transaction)) return;
    const cutoff = computeExpiryCutoff(new Date(transaction.startedAt));
    const items = await listTrashItems(transaction);
    const expiredItems = items.filter(({ deletedAt }) => deletedAt <= cutoff);
    await purgeRows(transaction, expiredItems);
  });
}
