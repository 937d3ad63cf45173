import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { archives } from './archives';
import { files } from './files';

const mockRemove = jest.fn();
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(() => ({ remove: mockRemove })),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('./files', () => ({
  files: {
    getUri: (path: string) => `file:///My%20Documents/${path}`,
    listFiles: jest.fn(() => Promise.resolve([])),
    moveFile: jest.fn(),
  },
}));

const { signal } = new AbortController();
const options = { signal, onProgress: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('zips with decoded paths and the abort signal', async () => {
  await archives.createArchive('contents', 'a.zip', options);
  expect(zip).toHaveBeenCalledWith('/My Documents/contents', '/My Documents/a.zip', {
    compressionLevel: 1,
    signal,
  });
});

test('forwards progress events', async () => {
  const creation = archives.createArchive('contents', 'a.zip', options);
  jest.mocked(subscribe).mock.lastCall?.[0]({ progress: 0.5, filePath: 'a.zip' });
  await creation;
  expect(options.onProgress).toHaveBeenCalledWith(0.5);
});

test('unsubscribes from progress after a failure', async () => {
  jest.mocked(zip).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(archives.createArchive('contents', 'a.zip', options)).rejects.toThrow('ENOSPC');
  expect(mockRemove).toHaveBeenCalledTimes(1);
});

test('maps the entries of a listing', async () => {
  jest
    .mocked(listContents)
    .mockResolvedValue([
      { path: 'a', size: 9, compressedSize: 5, isDirectory: false, isEncrypted: true },
    ]);
  expect(await archives.listEntries('a.zip')).toEqual([
    { path: 'a', sizeBytes: 9, isEncrypted: true },
  ]);
});

test('extracts only the selected entries', async () => {
  await archives.extractEntries('a.zip', 'out', { ...options, entryPaths: ['data'] });
  expect(unzip).toHaveBeenCalledWith('/My Documents/a.zip', '/My Documents/out', {
    entries: ['data'],
    signal,
  });
});

test('moves a file that was extracted with backslashes into its directory', async () => {
  jest
    .mocked(files.listFiles)
    .mockResolvedValueOnce(['out/a.json', 'out/data\\', 'out/data\\b.json']);
  await archives.extractEntries('a.zip', 'out', { ...options, entryPaths: ['data'] });
  expect(jest.mocked(files.moveFile).mock.calls).toEqual([['out/data\\b.json', 'out/data/b.json']]);
});
