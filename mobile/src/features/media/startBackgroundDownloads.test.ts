import {
  advanceTime,
  CELLULAR,
  createMediaNotebook,
  LONG_DELAY_MS,
  stallTransfer,
  WIFI,
} from '../../../test/media';
import { RESERVED_BYTES } from './startBackgroundDownloads';

async function createRestoredDevice() {
  const notebook = await createMediaNotebook();
  return { ...notebook, id: await notebook.addRemotePdf() };
}

test('missing files download on Wi-Fi', async () => {
  const { launchMedia, listStoredPaths } = await createRestoredDevice();
  await launchMedia();
  expect(await listStoredPaths()).toHaveLength(1);
});

test('nothing downloads on cellular', async () => {
  const { launchMedia, services, downloadFile } = await createRestoredDevice();
  services.network.setState(CELLULAR);
  await launchMedia();
  expect(downloadFile).not.toHaveBeenCalled();
});

test('leaving Wi-Fi aborts the running download', async () => {
  const { launchMedia, services, downloadFile } = await createRestoredDevice();
  downloadFile.mockImplementation(stallTransfer);
  await launchMedia();
  services.network.setState(CELLULAR);
  expect(downloadFile.mock.lastCall?.[0].signal.aborted).toBe(true);
});

test('an aborted download restarts on the next Wi-Fi connection', async () => {
  const { launchMedia, services, downloadFile, listStoredPaths } = await createRestoredDevice();
  downloadFile.mockImplementationOnce(stallTransfer);
  await launchMedia();
  services.network.setState(CELLULAR);
  await advanceTime();
  services.network.setState(WIFI);
  await advanceTime();
  expect(await listStoredPaths()).toHaveLength(1);
});

test('a server error is retried', async () => {
  const { launchMedia, downloadFile, listStoredPaths } = await createRestoredDevice();
  downloadFile.mockResolvedValueOnce({ status: 500 });
  await launchMedia();
  await advanceTime(LONG_DELAY_MS);
  expect(await listStoredPaths()).toHaveLength(1);
});

test('a file that the server lacks is requested once', async () => {
  const { launchMedia, downloadFile } = await createRestoredDevice();
  downloadFile.mockResolvedValue({ status: 404 });
  await launchMedia();
  await advanceTime(LONG_DELAY_MS);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('a download that the user cancelled does not restart', async () => {
  const { launchMedia, downloadFile, id } = await createRestoredDevice();
  downloadFile.mockImplementation(stallTransfer);
  (await launchMedia()).cancelDownload(id);
  await advanceTime(LONG_DELAY_MS);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('downloads leave the reserved storage free', async () => {
  const { launchMedia, services, downloadFile } = await createRestoredDevice();
  services.files.setFreeBytes(RESERVED_BYTES);
  await launchMedia();
  expect(downloadFile).not.toHaveBeenCalled();
});
