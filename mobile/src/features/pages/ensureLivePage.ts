import type { Database } from '../../db/database';
import { toLocalDate } from '../calendar/localDate';
import { listHiddenIds } from '../sync/purge';
import { ensureRecoveredTab } from '../tabs/ensureRecoveredTab';
import { restoreFromTrash } from '../trash/trashRepository';
import { createPage, findPageContent } from './pagesRepository';

/**
 * Returns the id of a live page for content that was made on `pageId`. As on the server, a page in
 * Trash is restored, and a purged one is replaced in the Recovered Tab, on the date of `createdAt`.
 */
export async function ensureLivePage(
  database: Database,
  pageId: string,
  createdAt: Date,
): Promise<string> {
  const isAwaitingPurge = (await listHiddenIds(database)).includes(pageId);
  if (!isAwaitingPurge && (await findPageContent(database, pageId))) {
    await restoreFromTrash(database, { entity: 'page', id: pageId });
    return pageId;
  }
  const tabId = await database.runTransaction(ensureRecoveredTab);
  return createPage(database, { tabId, date: toLocalDate(createdAt) });
}
