import { Image, Platform } from 'react-native';
import { imageProcessor } from './imageProcessor';

const mockContext = {
  renderAsync: jest.fn(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockSaveJpegOnWhite = jest.fn(() => Promise.resolve('file:///cache/opaque.jpg'));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ saveJpegOnWhite: mockSaveJpegOnWhite }),
}));

const saveAsync = jest.fn(() => Promise.resolve({ uri: 'file:///cache/out.jpg' }));

function encodeImage(width: number, height: number) {
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  return imageProcessor.encodeJpeg('file:///in.heic', { maxEdgePx: 2048, quality: 0.8 });
}

test('limits the long edge of a portrait image', async () => {
  await encodeImage(3000, 4000);
  expect(mockContext.resize).toHaveBeenLastCalledWith({ width: 1536, height: 2048 });
});

test('re-encodes a small image at its own size', async () => {
  await encodeImage(640, 480);
  expect(mockContext.resize).toHaveBeenLastCalledWith({ width: 640, height: 480 });
});

test('Android saves the JPEG on white', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await encodeImage(640, 480)).toBe('file:///cache/opaque.jpg');
  expect(mockSaveJpegOnWhite).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 640 }),
    0.8,
  );
});

test('iOS saves the JPEG through the library', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await encodeImage(640, 480)).toBe('file:///cache/out.jpg');
  expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('reads the size of an image from its URI', async () => {
  const getSize = jest.spyOn(Image, 'getSize') as jest.SpyInstance;
  getSize.mockResolvedValue({ width: 640, height: 480 });
  expect(await imageProcessor.getImageSize('file:///a.jpg')).toEqual({ width: 640, height: 480 });
  expect(getSize).toHaveBeenCalledWith('file:///a.jpg');
});
