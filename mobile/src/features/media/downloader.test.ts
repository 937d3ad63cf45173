import { DOWNLOADED_BYTES } from '../../../test/fakes/fileTransfer';
import {
  advanceTime,
  CELLULAR,
  createMediaNotebook,
  OFFLINE,
  stallTransfer,
} from '../../../test/media';
import { REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import { DOWNLOADS_DIRECTORY } from './downloader';

/** On cellular, so that only the test starts downloads. */
async function createRemoteFile() {
  const notebook = await createMediaNotebook();
  notebook.services.network.setState(CELLULAR);
  const { files } = notebook.services;
  return {
    ...notebook,
    files,
    id: await notebook.addRemotePdf(),
    writeFile: (path: string, sizeBytes: number) =>
      files.sizesByUri.set(files.getUri(path), sizeBytes),
  };
}

describe('downloadFile', () => {
  test('stores the file under the path in its row', async () => {
    const { launch, id, findRow, listStoredPaths } = await createRemoteFile();
    await (await launch()).downloadFile(id);
    expect(await listStoredPaths()).toEqual([(await findRow(id))?.localUri]);
  });

  test('shares one transfer between two callers', async () => {
    const { launch, id, downloadFile } = await createRemoteFile();
    const media = await launch();
    await Promise.all([media.downloadFile(id), media.downloadFile(id)]);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('replaces a file that disappeared after launch', async () => {
    const { launch, id, files, listStoredPaths } = await createRemoteFile();
    const media = await launch();
    await media.downloadFile(id);
    files.sizesByUri.clear();
    await media.downloadFile(id);
    expect(await listStoredPaths()).toHaveLength(1);
  });

  test('discards a body of the wrong size', async () => {
    const { launch, id, downloadFile, files, writeFile } = await createRemoteFile();
    downloadFile.mockImplementation(({ path }) => {
      writeFile(path, DOWNLOADED_BYTES - 1);
      return Promise.resolve({ status: 200 });
    });
    expect(await (await launch()).downloadFile(id)).toBe('badResponse');
    expect(files.sizesByUri.size).toBe(0);
  });

  test('keeps no file for a row that was erased meanwhile', async () => {
    const { launch, id, downloadFile, files, writeFile, database } = await createRemoteFile();
    downloadFile.mockImplementation(async ({ path }) => {
      writeFile(path, DOWNLOADED_BYTES);
      await database.query('DELETE FROM attachments');
      return { status: 200 };
    });
    await (await launch()).downloadFile(id);
    expect(files.sizesByUri.size).toBe(0);
  });

  test('times out after 15 s without progress', async () => {
    const { launch, id, downloadFile } = await createRemoteFile();
    downloadFile.mockImplementation(stallTransfer);
    const outcome = (await launch()).downloadFile(id);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await outcome).toBe('unreachable');
  });

  test('reports a full disk', async () => {
    const { launch, id, files } = await createRemoteFile();
    files.setFreeBytes(DOWNLOADED_BYTES - 1);
    expect(await (await launch()).downloadFile(id)).toBe('diskFull');
  });

  test('reports that the device is offline', async () => {
    const { launch, id, services } = await createRemoteFile();
    services.network.setState(OFFLINE);
    expect(await (await launch()).downloadFile(id)).toBe('offline');
  });
});

describe('downloadMissingFiles', () => {
  test('downloads only the given attachments', async () => {
    const { launch, id, addRemotePdf, listStoredPaths } = await createRemoteFile();
    await addRemotePdf();
    await (await launch()).downloadMissingFiles({ attachmentIds: [id] });
    expect(await listStoredPaths()).toEqual([`attachments/${id}.pdf`]);
  });

  test('reports the progress over all files', async () => {
    const { launch, addRemotePdf } = await createRemoteFile();
    await addRemotePdf();
    const fractions = new Set<number>();
    await (await launch()).downloadMissingFiles({ onProgress: (value) => fractions.add(value) });
    expect([...fractions]).toEqual([0, 0.5, 1]);
  });

  test('continues after a file that the server lacks', async () => {
    const { launch, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockResolvedValueOnce({ status: 404 });
    const failures = await (await launch()).downloadMissingFiles();
    expect(failures).toMatchObject([{ name: 'Plan.pdf', reason: 'unavailable' }]);
  });

  test('stops at an unreachable server', async () => {
    const { launch, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockRejectedValue(new Error('ECONNREFUSED'));
    await (await launch()).downloadMissingFiles();
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('an abort cancels the running download and the rest', async () => {
    const { launch, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockImplementation(stallTransfer);
    const controller = new AbortController();
    const failures = (await launch()).downloadMissingFiles({ signal: controller.signal });
    await advanceTime();
    controller.abort();
    expect(await failures).toMatchObject([{ reason: 'cancelled' }, { reason: 'cancelled' }]);
  });
});

test('a launch deletes a partial download', async () => {
  const { launch, files, writeFile } = await createRemoteFile();
  writeFile(`${DOWNLOADS_DIRECTORY}/partial`, 1);
  await launch();
  expect(files.sizesByUri.size).toBe(0);
});
