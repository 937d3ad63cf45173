import { createSyncedNotebook, listOutboxPayloads } from '../../../test/account';
import { nodeHashing } from '../../../test/fakes/hashing';
import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import type { Mutation, PushRequest, PushResponse } from '../../api/generated/schema';
import type { Database } from '../../db/database';
import { eraseRows } from '../../db/eraseRows';
import { createPage, savePageContent } from '../pages/pagesRepository';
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

/** Pushes to a server that answers every mutation with `status`, and returns the requests. */
async function collectBatches(database: Database, status: 'accepted' | 'rejected' = 'accepted') {
  const batches: Mutation[][] = [];
  function pushMutations({ mutations }: PushRequest): Promise<PushResponse> {
    batches.push(mutations);
    return Promise.resolve({
      results: mutations.map(({ mutationId }) => ({ mutationId, status })),
    });
  }
  await pushOutbox(database, { pushMutations }, createBatchSize());
  return batches;
}

/** Enqueues the `create` of a page with `text`. */
async function prepareNewPage(text: string) {
  const { database, tabId } = await createSyncedNotebook();
  const body = { bodyJson: JSON.stringify({ text }), plainText: text };
  const content = { title: '', ...body };
  const pageId = await createPage(database, { tabId, date: '2027-01-08', content });
  return { database, pageId, body };
}

const BATCH_FILLING_TEXT = 'a'.repeat(1024 * 1024);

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

test('a create carries the body of its page', async () => {
  const { database, body } = await prepareNewPage('one');
  expect(await collectBatches(database)).toMatchObject([[{ op: 'create', payload: body }]]);
});

test('a create keeps its body when the page is edited before the push', async () => {
  const { database, pageId, body } = await prepareNewPage('one');
  const editedBody = { bodyJson: 'two', plainText: 'two' };
  await savePageContent(database, pageId, editedBody);
  expect(await collectBatches(database)).toMatchObject([
    [{ payload: body }, { payload: editedBody }],
  ]);
});

test('a create keeps its body when the page is erased before the push', async () => {
  const { database, pageId, body } = await prepareNewPage('one');
  await database.runTransaction((transaction) =>
    eraseRows(transaction, { entity: 'page', ids: [pageId] }),
  );
  expect(await collectBatches(database)).toMatchObject([[{ payload: body }]]);
});

test('the body of a create counts towards the size of its batch', async () => {
  const { database, pageId } = await prepareNewPage(BATCH_FILLING_TEXT);
  await savePageContent(database, pageId, { title: 'Title' });
  expect(await collectBatches(database)).toMatchObject([[{ op: 'create' }], [{ op: 'update' }]]);
});

test('a rejection blocks the entries of its row in the next batch', async () => {
  const { database, pageId } = await prepareNewPage(BATCH_FILLING_TEXT);
  await savePageContent(database, pageId, { title: 'Title' });
  expect(await collectBatches(database, 'rejected')).toHaveLength(1);
});

test('the attempt after a failed request also sends the batch that was prepared', async () => {
  const { database, pageId } = await prepareNewPage(BATCH_FILLING_TEXT);
  await savePageContent(database, pageId, { title: 'Title' });
  const api = { pushMutations: () => Promise.reject(new ApiError('network', 'network')) };
  await expect(pushOutbox(database, api, createBatchSize())).rejects.toThrow('network');
  expect(await collectBatches(database)).toMatchObject([[{ op: 'create' }], [{ op: 'update' }]]);
});

test('an edit during a request is based on the body in the prepared batch', async () => {
  const { database, pageId } = await prepareNewPage(BATCH_FILLING_TEXT);
  await savePageContent(database, pageId, { bodyJson: 'two', plainText: 'two' });
  async function pushMutations({ mutations }: PushRequest): Promise<PushResponse> {
    // The next batch is prepared after this query and before the edit.
    await database.query('SELECT 1');
    await savePageContent(database, pageId, { bodyJson: 'three', plainText: 'three' });
    return { results: mutations.map(({ mutationId }) => ({ mutationId, status: 'accepted' })) };
  }
  await pushOutbox(database, { pushMutations }, createBatchSize());
  expect(await listOutboxPayloads(database)).toMatchObject([
    { bodyJson: 'three', baseBodyHash: await nodeHashing.computeSha256('two') },
  ]);
});
