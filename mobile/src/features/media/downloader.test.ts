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
    const { launchMedia, id, findRow, listStoredPaths } = await createRemoteFile();
    await (await launchMedia()).downloadFile(id);
    expect(await listStoredPaths()).toEqual([(await findRow(id))?.localUri]);
  });

  test('shares one transfer between two callers', async () => {
    const { launchMedia, id, downloadFile } = await createRemoteFile();
    const media = await launchMedia();
    await Promise.all([media.downloadFile(id), media.downloadFile(id)]);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('replaces a file that disappeared after launch', async () => {
    const { launchMedia, id, files, listStoredPaths } = await createRemoteFile();
    const media = await launchMedia();
    await media.downloadFile(id);
    files.sizesByUri.clear();
    await media.downloadFile(id);
    expect(await listStoredPaths()).toHaveLength(1);
  });

  test('discards a body of the wrong size', async () => {
    const { launchMedia, id, downloadFile, files, writeFile } = await createRemoteFile();
    downloadFile.mockImplementation(({ path }) => {
      writeFile(path, DOWNLOADED_BYTES - 1);
      return Promise.resolve({ status: 200 });
    });
    expect(await (await launchMedia()).downloadFile(id)).toBe('badResponse');
    expect(files.sizesByUri.size).toBe(0);
  });

  test('keeps no file for a row that was erased meanwhile', async () => {
    const { launchMedia, id, downloadFile, files, writeFile, database } = await createRemoteFile();
    downloadFile.mockImplementation(async ({ path }) => {
      writeFile(path, DOWNLOADED_BYTES);
      await database.query('DELETE FROM attachments');
      return { status: 200 };
    });
    await (await launchMedia()).downloadFile(id);
    expect(files.sizesByUri.size).toBe(0);
  });

  test('times out after 15 s without progress', async () => {
    const { launchMedia, id, downloadFile } = await createRemoteFile();
    downloadFile.mockImplementation(stallTransfer);
    const outcome = (await launchMedia()).downloadFile(id);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await outcome).toBe('unreachable');
  });

  test('reports a full disk', async () => {
    const { launchMedia, id, files } = await createRemoteFile();
    files.setFreeBytes(DOWNLOADED_BYTES - 1);
    expect(await (await launchMedia()).downloadFile(id)).toBe('diskFull');
  });

  test('reports that the device is offline', async () => {
    const { launchMedia, id, services } = await createRemoteFile();
    services.network.setState(OFFLINE);
    expect(await (await launchMedia()).downloadFile(id)).toBe('offline');
  });
});

describe('downloadMissingFiles', () => {
  test('downloads only the given attachments', async () => {
    const { launchMedia, id, addRemotePdf, listStoredPaths } = await createRemoteFile();
    await addRemotePdf();
    await (await launchMedia()).downloadMissingFiles({ attachmentIds: [id] });
    expect(await listStoredPaths()).toEqual([`attachments/${id}.pdf`]);
  });

  test('reports the progress over all files', async () => {
    const { launchMedia, addRemotePdf } = await createRemoteFile();
    await addRemotePdf();
    const fractions = new Set<number>();
    const media = await launchMedia();
    await media.downloadMissingFiles({ onProgress: (value) => fractions.add(value) });
    expect([...fractions]).toEqual([0, 0.5, 1]);
  });

  test('continues after a file that the server lacks', async () => {
    const { launchMedia, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockResolvedValueOnce({ status: 404 });
    const failures = await (await launchMedia()).downloadMissingFiles();
    expect(failures).toMatchObject([{ name: 'Plan.pdf', reason: 'unavailable' }]);
  });

  test('stops at an unreachable server', async () => {
    const { launchMedia, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockRejectedValue(new Error('ECONNREFUSED'));
    await (await launchMedia()).downloadMissingFiles();
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('an abort cancels the running download and the rest', async () => {
    const { launchMedia, addRemotePdf, downloadFile } = await createRemoteFile();
    await addRemotePdf();
    downloadFile.mockImplementation(stallTransfer);
    const controller = new AbortController();
    const failures = (await launchMedia()).downloadMissingFiles({ signal: controller.signal });
    await advanceTime();
    controller.abort();
    expect(await failures).toMatchObject([{ reason: 'cancelled' }, { reason: 'cancelled' }]);
  });
});

test('a launch deletes a partial download', async () => {
  const { launchMedia, files, writeFile } = await createRemoteFile();
  writeFile(`${DOWNLOADS_DIRECTORY}/partial`, 1);
  await launchMedia();
  expect(files.sizesByUri.size).toBe(0);
});
