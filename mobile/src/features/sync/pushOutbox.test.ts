import { createSyncedNotebook, listOutboxPayloads } from '../../../test/account';
import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import type { PushRequest, PushResponse } from '../../api/generated/schema';
import { createBatchSize } from './batchSize';
import { pushOutbox } from './pushOutbox';
import { listRejectedChanges } from './syncRepository';

/** Enqueues four entries for a server that fails each batch of more than `maxCount` with `code`. */
async function prepareFourEntries(maxCount: number, code: ApiErrorCode) {
  const { database, addTab } = await createSyncedNotebook();
  for (const name of ['A', 'B', 'C', 'D']) await addTab(name);
  const batchSize = createBatchSize();
  const sentCounts: number[] = [];

  function pushMutations({ mutations }: PushRequest): Promise<PushResponse> {
    sentCounts.push(mutations.length);
    if (mutations.length > maxCount) return Promise.reject(new ApiError(code, code));
    return Promise.resolve({
      results: mutations.map(({ mutationId }) => ({ mutationId, status: 'accepted' })),
    });
  }

  return { database, sentCounts, push: () => pushOutbox(database, { pushMutations }, batchSize) };
}

test('a 413 halves the batch at once', async () => {
  const { push, sentCounts } = await prepareFourEntries(2, 'payload_too_large');
  await push();
  expect(sentCounts).toEqual([4, 2, 2]);
});

test('a timeout halves the batch of the next attempt', async () => {
  const { push, sentCounts } = await prepareFourEntries(2, 'timeout');
  await expect(push()).rejects.toThrow('timeout');
  await push();
  expect(sentCounts).toEqual([4, 2, 2]);
});

test('a single entry that gets a 413 is kept as rejected', async () => {
  const { database, push } = await prepareFourEntries(0, 'payload_too_large');
  await push();
  expect((await listRejectedChanges(database))[0]).toMatchObject({
    name: 'A',
    rejectionCode: 'too_large',
  });
});

test('a response that lacks a result acknowledges nothing', async () => {
  const { database, addTab } = await createSyncedNotebook();
  await addTab('Home');
  const api = { pushMutations: () => Promise.resolve({ results: [] }) };
  await expect(pushOutbox(database, api, createBatchSize())).rejects.toMatchObject({
    code: 'network',
  });
  expect(await listOutboxPayloads(database)).toHaveLength(1);
});
