import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const { getPendingResultAsync, launchImageLibraryAsync } = jest.mocked(ImagePicker);

test('reports a refused camera permission', async () => {
  expect(await pickers.takePhoto()).toBe('denied');
});

test('reports a refused library permission', async () => {
  launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  expect(await pickers.pickPhotos()).toBe('denied');
});

test('a cancelled picker gives no files', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickPhotos()).toEqual([]);
});

test('recovers a pending photo that has no name or type', async () => {
  getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a', width: 1, height: 1 }],
  });
  expect(await pickers.recoverPendingPhotos()).toEqual([
    { uri: 'file:///a', name: null, mime: 'image/jpeg' },
  ]);
});

test('a cancelled single-file picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickSingleFile()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: false,
    copyToCacheDirectory: false,
  });
});

test('picks several files without copying them', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await pickers.pickFiles();
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
});
