import { describeSourceFile } from './describeSourceFile';

function describeFile(name: string | null, mime: string | null) {
  return describeSourceFile({ uri: 'file:///source', name, mime }, new Date(2027, 0, 8, 9, 41));
}

test('names a nameless PDF after the time', () => {
  expect(describeFile(null, 'application/pdf').name).toBe('File 2027-01-08 09.41.pdf');
});

test.each([null, '*/*', 'application/octet-stream'])(
  'uses the extension when the type is %s',
  (mime) => {
    expect(describeFile('Plan.PDF', mime).mime).toBe('application/pdf');
  },
);

test('a HEIC image becomes a JPEG photo', () => {
  expect(describeFile('IMG_1.HEIC', 'image/heic')).toEqual({
    kind: 'photo',
    name: 'IMG_1.jpg',
    mime: 'image/jpeg',
  });
});

test('a GIF stays a file', () => {
  expect(describeFile('Wave.gif', 'image/gif').kind).toBe('file');
});

test('truncates a long name before its extension', () => {
  expect(describeFile(`${'a'.repeat(300)}.pdf`, null).name).toBe(`${'a'.repeat(251)}.pdf`);
});

test('replaces control characters in a name', () => {
  expect(describeFile('Two\n\0lines.txt', null).name).toBe('Two lines.txt');
});
