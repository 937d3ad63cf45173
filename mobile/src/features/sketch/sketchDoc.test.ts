import { buildStroke } from '../../../test/sketch';
import {
  countStrokesBytes,
  parseSketchDoc,
  remapImageIds,
  serializeSketchDoc,
  type SketchDoc,
} from './sketchDoc';

const image = { attachmentId: 'old', x: 1, y: 2, scale: 0.5, aspectRatio: 1.5 };
const doc: SketchDoc = {
  strokes: [buildStroke()],
  images: [image],
  labels: [{ id: 'a', text: '<b> "预算" 🥶', x: 3, y: 4, colour: '#dc2626', fontSize: 56 }],
};

test('a serialized document parses to the same document', () => {
  expect(parseSketchDoc(serializeSketchDoc(doc))).toEqual(doc);
});

test.each([0, 1, 3])('the byte count of %i strokes is the size of their JSON', (strokeCount) => {
  const strokes = Array.from({ length: strokeCount }, () => buildStroke());
  expect(serializeSketchDoc({ ...doc, strokes }).strokesJson).toHaveLength(
    countStrokesBytes(strokes),
  );
});

test.each([
  ['truncated JSON', { strokesJson: '[{"tool"' }],
  ['an unknown tool', { strokesJson: JSON.stringify([{ ...buildStroke(), tool: 'brush' }]) }],
  [
    'a null coordinate',
    { strokesJson: JSON.stringify([{ ...buildStroke(), points: [[1, null]] }]) },
  ],
  ['an unknown field', { imagesJson: JSON.stringify([{ ...image, rotation: 90 }]) }],
  ['an object in place of a list', { labelsJson: '{}' }],
])('a document with %s is damaged', (_, columns) => {
  expect(parseSketchDoc({ ...serializeSketchDoc(doc), ...columns })).toBeNull();
});

test('remapping changes only the attachment ids', () => {
  const imagesJson = remapImageIds(JSON.stringify([{ ...image, rotation: 90 }]), (id) => `${id}2`);
  expect(JSON.parse(imagesJson)).toEqual([{ ...image, rotation: 90, attachmentId: 'old2' }]);
});

test('remapping returns damaged input unchanged', () => {
  expect(remapImageIds('[{"attach', () => 'new')).toBe('[{"attach');
});
