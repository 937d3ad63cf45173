// Takes batches from the outbox, and records the server's answers to them.
import type { Mutation, Rejection } from '../../api/generated/schema';
import type { Queryable, Transaction } from '../../db/database';
import { listSubtreeIds } from '../../db/hierarchy';
import { convertToPayload } from './syncedFields';

/** Far below the server's limit, so that a failed request on a slow link wastes little. */
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

/** Joins the page to each `create` entry that has a null body. */
const ENTRIES_SQL = `outbox LEFT JOIN pages
  ON op = 'create' AND pages.id = outbox.id AND json_type(payloadJson, '$.bodyJson') = 'null'`;

export type RejectionCode = Rejection['code'] | 'too_large';

export interface OutboxEntry {
  sequence: number;
  mutation: Mutation;
}

interface EntryRow extends Omit<Mutation, 'payload'> {
  sequence: number;
  payloadJson: string;
  bodyJson: string | null;
  plainText: string | null;
}

interface BatchFilter {
  lastSequence: number;
  excludedSequences: number[];
  maxCount: number;
}

/** The mark commits before the request starts, so that an entry is never replaced while in flight. */
export async function markNextBatchSent(
  transaction: Transaction,
  { lastSequence, excludedSequences, maxCount }: BatchFilter,
): Promise<OutboxEntry[]> {
  const blockedIds = await listBlockedIds(transaction);
  const markedRows = await transaction.query<{ sequence: number }>(
    `WITH candidates AS (
       SELECT sequence,
         octet_length(payloadJson) + coalesce(octet_length(bodyJson) + octet_length(plainText), 0) AS byteCount
       FROM ${ENTRIES_SQL}
       WHERE sequence <= ? AND sequence NOT IN (SELECT value FROM json_each(?))
         AND outbox.id NOT IN (SELECT value FROM json_each(?))
       ORDER BY sequence LIMIT ?),
     offsets AS (
       SELECT sequence, sum(byteCount) OVER (ORDER BY sequence) - byteCount AS byteOffset
       FROM candidates)
     UPDATE outbox SET isSent = 1
     WHERE sequence IN (SELECT sequence FROM offsets WHERE byteOffset < ${MAX_BATCH_BYTES})
     RETURNING sequence`,
    [lastSequence, JSON.stringify(excludedSequences), JSON.stringify(blockedIds), maxCount],
  );
  const rows = await transaction.query<EntryRow>(
    `SELECT sequence, mutationId, entity, outbox.id, op, payloadJson, bodyJson, plainText
     FROM ${ENTRIES_SQL} WHERE sequence IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [JSON.stringify(markedRows.map(({ sequence }) => sequence))],
  );
  return rows.map(convertToEntry);
}

function convertToEntry({
  sequence,
  payloadJson,
  bodyJson,
  plainText,
  ...header
}: EntryRow): OutboxEntry {
  const fields = JSON.parse(payloadJson) as Record<string, unknown>;
  const payload = convertToPayload(bodyJson === null ? fields : { ...fields, bodyJson, plainText });
  return { sequence, mutation: { ...header, payload } as Mutation };
}

/** A rejected entry blocks the later entries of its row and of that row's descendants. */
async function listBlockedIds(source: Queryable): Promise<string[]> {
  return listSubtreeIds(
    source,
    await source.query('SELECT entity, id FROM outbox WHERE rejectionCode IS NOT NULL'),
  );
}

/** `rejectionCodes` has null for each of `entries` that the server acknowledged. */
export async function recordResults(
  transaction: Transaction,
  entries: OutboxEntry[],
  rejectionCodes: (RejectionCode | null)[],
): Promise<void> {
  const acknowledgedSequences: number[] = [];
  let blockedIds = new Set<string>();
  for (const [index, { sequence, mutation }] of entries.entries()) {
    const code = rejectionCodes[index];
    if (!code) {
      acknowledgedSequences.push(sequence);
    } else if (!blockedIds.has(mutation.id)) {
      // An entry that fails because of an earlier rejection only waits for it.
      await transaction.query('UPDATE outbox SET rejectionCode = ? WHERE sequence = ?', [
        code,
        sequence,
      ]);
      blockedIds = new Set(await listBlockedIds(transaction));
    }
  }
  await transaction.query('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(acknowledgedSequences),
  ]);
  transaction.markChanged('syncState');
}
