import type { Queryable } from '../../db/database';
import { listDraftTargets } from '../sketch/draftsRepository';
import { getSyncSummary } from '../sync/syncRepository';
import { findSyncState } from '../sync/syncState';

/** What exists on this device only, and so is lost in a wipe. */
export interface Loss {
  kind: 'tabs' | 'pages' | 'tasks' | 'attachments' | 'sketchDrafts' | 'unsyncedChanges';
  count: number;
}

async function countRows(source: Queryable, fromClause: string): Promise<number> {
  const [row] = await source.query<{ count: number }>(
    `SELECT count(*) AS count FROM ${fromClause}`,
  );
  return row?.count ?? 0;
}

/** The counts include Trash. A count of zero is omitted. */
export async function listLosses(source: Queryable): Promise<Loss[]> {
  const losses: Loss[] = (await findSyncState(source))
    ? [{ kind: 'unsyncedChanges', count: (await getSyncSummary(source)).unsyncedCount }]
    : [
        { kind: 'tabs', count: await countRows(source, 'tabs') },
        { kind: 'pages', count: await countRows(source, 'pages') },
        { kind: 'tasks', count: await countRows(source, 'tasks') },
        {
          kind: 'attachments',
          count: await countRows(source, 'attachments WHERE ownerAttachmentId IS NULL'),
        },
      ];
  losses.push({ kind: 'sketchDrafts', count: (await listDraftTargets(source)).length });
  return losses.filter(({ count }) => count > 0);
}
