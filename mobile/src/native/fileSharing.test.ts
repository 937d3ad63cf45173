import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './fileSharing';

const mockActionViewIntent = jest.fn<Promise<boolean>, [string, string]>();
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: (path: string, mime: string) => mockActionViewIntent(path, mime) },
}));

function createOutgoingFile() {
  const stored = new File(Paths.document, 'stored.csv');
  stored.write('a,b');
  return { uri: stored.uri, name: 'Q1/Q2 50%.csv', mime: 'text/csv' };
}

test('shares a copy that has the display name', async () => {
  await createFileSharing().shareFile(createOutgoingFile());
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Q1_Q2%2050%25\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('encodes brackets, which Android rejects in a URI', async () => {
  await createFileSharing().shareFile({ ...createOutgoingFile(), name: 'Scan[1].csv' });
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Scan%5B1%5D\.csv$/);
});

test('gives the system viewer a decoded path', async () => {
  await createFileSharing().openInSystemViewer(createOutgoingFile());
  expect(mockActionViewIntent).toHaveBeenCalledWith(
    expect.stringMatching(/^\/.*\/Q1_Q2 50%\.csv$/),
    'text/csv',
  );
});

test('reports that no app can show the file', async () => {
  mockActionViewIntent.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOAPP' }));
  expect(await createFileSharing().openInSystemViewer(createOutgoingFile())).toBe(false);
});

test('shares text as a file', async () => {
  await createFileSharing().shareTextFile({
    text: '# Plan',
    name: 'Plan.md',
    mime: 'text/markdown',
  });
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).text()).toBe('# Plan');
});
