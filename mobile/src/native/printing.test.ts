import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createPrinting } from './printing';

const mockGetLocales = jest.fn(() => [{ regionCode: 'GB' }]);
jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(() => Promise.resolve({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('./outgoingFiles', () => ({
  createNamedCopy: ({ name }: { name: string }) => Promise.resolve(`file:///outgoing/${name}`),
}));

const PDF_FILE = { uri: 'file:///cache/Print/1.pdf', name: 'Plan.pdf', mime: 'application/pdf' };

async function captureRenderOptions(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  await createPrinting().renderPdf('<p>Text</p>');
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

test.each([
  ['GB', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
])('region %s has the paper size %o', async (regionCode, expectedSize) => {
  mockGetLocales.mockReturnValueOnce([{ regionCode }]);
  expect(await captureRenderOptions('android')).toMatchObject(expectedSize);
});

test('Android gets its margins as CSS', async () => {
  expect((await captureRenderOptions('android'))?.html).toContain('@page { margin: 54pt }');
});

test('iOS gets its margins as an option', async () => {
  expect(await captureRenderOptions('ios')).toMatchObject({
    html: '<p>Text</p>',
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
  });
});

test('prints a copy that has the display name', async () => {
  await createPrinting().printPdf(PDF_FILE);
  expect(printAsync).toHaveBeenLastCalledWith({ uri: 'file:///outgoing/Plan.pdf' });
});

test('cancelling the iOS dialog is not an error', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);
  await expect(createPrinting().printPdf(PDF_FILE)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('job failed'));
  await expect(createPrinting().printPdf(PDF_FILE)).rejects.toThrow('job failed');
});
