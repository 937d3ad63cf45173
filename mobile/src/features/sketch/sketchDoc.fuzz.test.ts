import fc from 'fast-check';
import { buildDamagedJsonArbitrary, getFuzzParameters } from '../../../test/fuzz';
import { parseSketchDoc, remapImageIds, serializeSketchDoc } from './sketchDoc';
import { buildStrokePath } from './strokeGeometry';

const COLUMNS = serializeSketchDoc({
  strokes: (['pen', 'highlighter'] as const).map((tool) => ({
    tool,
    colour: '#111827',
    width: 6,
    points: [
      [10, 20],
      [30, 45],
      [80, 50],
    ],
  })),
  images: [{ attachmentId: 'photo-1', x: 0, y: 0, scale: 0.5, aspectRatio: 1.5 }],
  labels: [{ id: 'label-1', text: 'Door', x: 5, y: 5, colour: '#111827', fontSize: 40 }],
});

const damagedColumns = fc.oneof(
  ...Object.entries(COLUMNS).map(([column, json]) =>
    buildDamagedJsonArbitrary(json).map((damagedJson) => ({ ...COLUMNS, [column]: damagedJson })),
  ),
);

test('a damaged SketchDoc is either refused, or survives a save', () => {
  fc.assert(
    fc.property(damagedColumns, (columns) => {
      const doc = parseSketchDoc(columns);
      expect(doc && parseSketchDoc(serializeSketchDoc(doc))).toEqual(doc);
    }),
    getFuzzParameters(2000),
  );
});

// react-native-svg's native path parser throws on anything else.
test('the strokes of an accepted SketchDoc have paths of finite numbers', () => {
  fc.assert(
    fc.property(damagedColumns, (columns) => {
      const strokes = parseSketchDoc(columns)?.strokes ?? [];
      expect(strokes.map(buildStrokePath).join()).not.toMatch(/NaN|Infinity/);
    }),
    getFuzzParameters(2000),
  );
});

test('remapping does not change whether damaged images are accepted', () => {
  fc.assert(
    fc.property(buildDamagedJsonArbitrary(COLUMNS.imagesJson), (imagesJson) => {
      const remappedJson = remapImageIds(imagesJson, (id) => id);
      expect(parseSketchDoc({ ...COLUMNS, imagesJson: remappedJson })).toEqual(
        parseSketchDoc({ ...COLUMNS, imagesJson }),
      );
    }),
    getFuzzParameters(1000),
  );
});
