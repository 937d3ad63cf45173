import { buildSession, stubRequests } from '../../../test/account';
import {
  advanceTime,
  createMediaNotebook,
  LONG_DELAY_MS,
  OFFLINE,
  stallTransfer,
  WIFI,
} from '../../../test/media';
import { REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import { moveToTrash } from '../trash/trashRepository';
import { COMPLETION_TIMEOUT_MS } from './mediaClient';
import { listFailedUploads, requeueFailedUploads } from './mediaRepository';
import { MAX_UPLOAD_RETRIES } from './startUploads';

const FILE_BYTES = 1000;
const MAX_ATTEMPTS = 1 + MAX_UPLOAD_RETRIES;

function buildError(status: number, code: string) {
  return { status, body: JSON.stringify({ error: { code, message: code } }) };
}

async function createQueuedUpload() {
  const notebook = await createMediaNotebook();
  const id = await notebook.attachPdf();
  return {
    ...notebook,
    id,
    getUploadState: async () => (await notebook.findRow(id))?.uploadState,
    getFirstRequest: () => notebook.uploadFile.mock.calls[0]?.[0],
  };
}

test('an upload stores the key that the server returns', async () => {
  const { launchMedia, uploadFile, findRow, id } = await createQueuedUpload();
  uploadFile.mockResolvedValue({ status: 200, body: '{"remoteKey":"key-1"}' });
  await launchMedia();
  expect(await findRow(id)).toMatchObject({ uploadState: 'done', remoteKey: 'key-1' });
});

test('an upload waits while the create of its row is not accepted', async () => {
  const { launchMedia, uploadFile, database, id } = await createQueuedUpload();
  await database.query(`UPDATE outbox SET rejectionCode = 'invalid' WHERE id = ?`, [id]);
  await launchMedia();
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a running upload publishes its progress', async () => {
  const { launchMedia, uploadFile, getFirstRequest, id } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  const media = await launchMedia();
  getFirstRequest()?.onProgress(250);
  expect(media.progress.getFraction(id)).toBe(0.25);
});

test('an upload that a kill interrupted restarts at launch', async () => {
  const { launchMedia, database, getUploadState } = await createQueuedUpload();
  await database.query(`UPDATE attachments SET uploadState = 'uploading'`);
  await launchMedia();
  expect(await getUploadState()).toBe('done');
});

test('a retry waits for the backoff', async () => {
  const { launchMedia, uploadFile } = await createQueuedUpload();
  uploadFile.mockResolvedValue(buildError(500, 'internal'));
  await launchMedia();
  await advanceTime(499);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['a server error', buildError(500, 'internal')],
  ['a 200 that does not match the schema', { status: 200, body: '<html>' }],
])('%s fails the upload after 5 retries', async (_subject, response) => {
  const { launchMedia, uploadFile, getUploadState } = await createQueuedUpload();
  uploadFile.mockResolvedValue(response);
  await launchMedia();
  await advanceTime(LONG_DELAY_MS);
  expect(uploadFile).toHaveBeenCalledTimes(MAX_ATTEMPTS);
  expect(await getUploadState()).toBe('failed');
});

test.each([
  ['tooLarge', { status: 413, body: 'Request Entity Too Large' }],
  ['quotaExceeded', buildError(413, 'quota_exceeded')],
])('a 413 fails the upload at once, as %s', async (uploadFailure, response) => {
  const { launchMedia, uploadFile, database } = await createQueuedUpload();
  uploadFile.mockResolvedValue(response);
  await launchMedia();
  expect(await listFailedUploads(database, null)).toMatchObject([{ uploadFailure }]);
});

test('Retry gives a failed upload its 5 retries again', async () => {
  const { launchMedia, uploadFile, database } = await createQueuedUpload();
  uploadFile.mockResolvedValue(buildError(500, 'internal'));
  await launchMedia();
  await advanceTime(LONG_DELAY_MS);
  await requeueFailedUploads(database, null);
  await advanceTime(LONG_DELAY_MS);
  expect(uploadFile).toHaveBeenCalledTimes(2 * MAX_ATTEMPTS);
});

test('a failed upload in Trash is not reported', async () => {
  const { launchMedia, uploadFile, database, id } = await createQueuedUpload();
  uploadFile.mockResolvedValue(buildError(413, 'quota_exceeded'));
  await launchMedia();
  await moveToTrash(database, { entity: 'attachment', id });
  expect(await listFailedUploads(database, null)).toEqual([]);
});

test('a failing upload does not delay the next one', async () => {
  const { launchMedia, uploadFile, attachPdf, listRows } = await createQueuedUpload();
  await attachPdf();
  uploadFile.mockResolvedValueOnce(buildError(500, 'internal'));
  await launchMedia();
  expect((await listRows()).map((row) => row.uploadState).sort()).toEqual(['done', 'pending']);
});

test('a 401 expires the session', async () => {
  const { launchMedia, uploadFile, account } = await createQueuedUpload();
  uploadFile.mockResolvedValue(buildError(401, 'unauthorized'));
  await launchMedia();
  expect(account.state.get().status).toBe('expired');
});

test('an upload that got a 401 completes after the next sign-in', async () => {
  const { launchMedia, uploadFile, account, getUploadState } = await createQueuedUpload();
  uploadFile.mockResolvedValueOnce(buildError(401, 'unauthorized'));
  await launchMedia();
  await account.signIn(buildSession(), 'upload');
  await advanceTime();
  expect(await getUploadState()).toBe('done');
});

test('15 s without progress aborts an upload', async () => {
  const { launchMedia, uploadFile, getFirstRequest } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(getFirstRequest()?.signal.aborted).toBe(true);
});

test('progress restarts the timeout', async () => {
  const { launchMedia, uploadFile, getFirstRequest } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  await advanceTime(REQUEST_TIMEOUT_MS - 1);
  getFirstRequest()?.onProgress(1);
  await advanceTime(REQUEST_TIMEOUT_MS - 1);
  expect(getFirstRequest()?.signal.aborted).toBe(false);
});

test.each([
  [COMPLETION_TIMEOUT_MS - 1, false],
  [COMPLETION_TIMEOUT_MS, true],
])('%d ms after the socket accepted the last byte, aborted is %s', async (delayMs, isAborted) => {
  const { launchMedia, uploadFile, getFirstRequest } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  getFirstRequest()?.onProgress(FILE_BYTES);
  await advanceTime(delayMs);
  expect(getFirstRequest()?.signal.aborted).toBe(isAborted);
});

test('the timeout does not run in the background', async () => {
  const { launchMedia, uploadFile, getFirstRequest, services } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  services.lifecycle.emit('background');
  await advanceTime(LONG_DELAY_MS);
  expect(getFirstRequest()?.signal.aborted).toBe(false);
});

test('going offline during an upload uses no retry', async () => {
  const { launchMedia, uploadFile, getUploadState, services } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  for (let outageCount = 0; outageCount < MAX_ATTEMPTS; outageCount += 1) {
    services.network.setState(OFFLINE);
    await advanceTime(LONG_DELAY_MS);
    services.network.setState(WIFI);
    await advanceTime();
  }
  expect(await getUploadState()).toBe('uploading');
});

test('an unreachable server uses no retry', async () => {
  const { launchMedia, uploadFile, sendSyncRequest } = await createQueuedUpload();
  uploadFile.mockResolvedValue(buildError(500, 'internal')).mockImplementationOnce(stallTransfer);
  await launchMedia();
  sendSyncRequest.mockRejectedValue(new Error('ECONNREFUSED'));
  await advanceTime(LONG_DELAY_MS);
  stubRequests();
  await advanceTime(LONG_DELAY_MS);
  expect(uploadFile).toHaveBeenCalledTimes(1 + MAX_ATTEMPTS);
});

test('signing out aborts the running upload', async () => {
  const { launchMedia, uploadFile, getFirstRequest, account } = await createQueuedUpload();
  uploadFile.mockImplementation(stallTransfer);
  await launchMedia();
  await account.signOutAndWipe();
  expect(getFirstRequest()?.signal.aborted).toBe(true);
});
