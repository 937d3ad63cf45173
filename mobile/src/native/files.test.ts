import { File, Paths } from 'expo-file-system';
import { readDirectoryAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { files } from './files';

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: jest.fn(() => Promise.resolve(['a.txt'])),
  writeAsStringAsync: jest.fn(() => Promise.resolve()),
}));

function createSourceUri() {
  const source = new File(Paths.cache, 'source.txt');
  source.write('12345');
  return source.uri;
}

test('copies into a directory that does not exist yet', async () => {
  await files.copyFile(createSourceUri(), 'created/a.txt');
  expect(await files.getSizeBytes(files.getUri('created/a.txt'))).toBe(5);
});

test('moves into a directory that does not exist yet', async () => {
  await files.copyFile(createSourceUri(), 'staged/a.txt');
  await files.moveFile('staged/a.txt', 'moved/a.txt');
  expect(await files.readText('moved/a.txt')).toBe('12345');
});

test('encodes the brackets in the path of a text file', async () => {
  await files.writeText('Work [2]/50%.md', 'text');
  expect(writeAsStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Work%20%5B2%5D\/50%25\.md$/),
    'text',
  );
});

test('a missing file has no size', async () => {
  expect(await files.getSizeBytes(files.getUri('missing.txt'))).toBeNull();
});

test('lists paths relative to the document directory', async () => {
  await files.copyFile(createSourceUri(), 'listed/a.txt');
  expect(await files.listFiles('listed')).toEqual(['listed/a.txt']);
});

test('encodes the brackets in the path of a listed directory', async () => {
  await files.copyFile(createSourceUri(), 'Backup [1]/a.txt');
  await files.listFiles('Backup [1]');
  expect(readDirectoryAsync).toHaveBeenCalledWith(expect.stringContaining('/Backup%20%5B1%5D'));
});

test('a missing directory has no files', async () => {
  expect(await files.listFiles('missing')).toEqual([]);
});

test('discards a temporary copy', async () => {
  const uri = createSourceUri();
  files.discardTemporaryFile(uri);
  expect(await files.getSizeBytes(uri)).toBeNull();
});

test("does not discard another app's original", () => {
  const deleteFile = jest.spyOn(File.prototype, 'delete');
  files.discardTemporaryFile('content://documents/1');
  expect(deleteFile).not.toHaveBeenCalled();
});

test('discarding a missing file does not throw', () => {
  expect(() => files.discardTemporaryFile(files.getUri('missing.txt'))).not.toThrow();
});
