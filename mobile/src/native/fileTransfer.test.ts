import { File } from 'expo-file-system';
import { fileTransfer } from './fileTransfer';

const upload = jest.fn<ReturnType<File['upload']>, Parameters<File['upload']>>();
const download = jest.fn<Promise<File>, Parameters<typeof File.downloadFileAsync>>();
Object.assign(File.prototype, { upload });
Object.assign(File, { downloadFileAsync: download });

function buildRequest() {
  return {
    url: 'https://daybinder.invalid/media/1',
    headers: { Authorization: 'Bearer token' },
    path: 'downloads/1',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

test('uploads with PUT, the headers and the signal', async () => {
  const request = buildRequest();
  const { url, headers, signal } = request;
  await fileTransfer.uploadFile(request);
  expect(upload).toHaveBeenLastCalledWith(
    url,
    expect.objectContaining({ httpMethod: 'PUT', headers, signal }),
  );
});

test('reports the bytes sent', async () => {
  const request = buildRequest();
  await fileTransfer.uploadFile(request);
  upload.mock.lastCall?.[1]?.onProgress?.({ bytesSent: 5, totalBytes: 9 });
  expect(request.onProgress).toHaveBeenCalledWith(5);
});

test('downloads with the headers and the signal, over an existing file', async () => {
  const request = buildRequest();
  const { headers, signal } = request;
  await fileTransfer.downloadFile(request);
  expect(download.mock.lastCall?.[2]).toMatchObject({ headers, signal, idempotent: true });
});

test.each([
  ['Android', 'Unable to download a file: response has status: 404'],
  ['iOS', 'Unable to download a file: response has status 404'],
])('reads the status from the error message of %s', async (_platform, message) => {
  download.mockRejectedValueOnce(new Error(message));
  expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 404 });
});

test('rejects on a connection error', async () => {
  download.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(fileTransfer.downloadFile(buildRequest())).rejects.toThrow('Connection reset');
});
