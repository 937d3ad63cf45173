import { buildStroke, drawStroke, PEN } from '../../../test/sketch';
import { MAX_STROKES_BYTES } from '../../db/limits';
import { addImage, addLabel, removeItem, setItemFrame, updateLabel } from './items';
import { EMPTY_SKETCH_DOC, type Point, type SketchDoc } from './sketchDoc';
import { SketchModel } from './SketchModel';

const content = { text: 'Door', colour: '#1f2937', fontSize: 56 };
const initialDoc = addLabel(
  addImage(
    { ...EMPTY_SKETCH_DOC, strokes: [buildStroke(700), buildStroke(800)] },
    { attachmentId: 'photo', aspectRatio: 1 },
    1,
  ),
  'label',
  content,
);

function eraseAlong(model: SketchModel, start: Point, ...points: Point[]) {
  model.beginErasing(20, start);
  for (const point of points) model.continueGesture(point);
  model.endGesture();
}

const buildAction = (edit: (doc: SketchDoc) => SketchDoc) => (model: SketchModel) =>
  model.applyEdit(edit);
const frame = { x: 5, y: 5, width: 300, height: 300 };

test.each<[string, (model: SketchModel) => unknown]>([
  ['drawing', (model) => drawStroke(model)],
  ['erasing two strokes', (model) => eraseAlong(model, [500, 700], [500, 800])],
  [
    'inserting a photo',
    buildAction((doc) => addImage(doc, { attachmentId: 'b', aspectRatio: 1 }, 1)),
  ],
  ['scaling a photo', buildAction((doc) => setItemFrame(doc, 'photo', frame))],
  ['removing a photo', buildAction((doc) => removeItem(doc, 'photo'))],
  ['adding a label', buildAction((doc) => addLabel(doc, 'b', content))],
  ['editing a label', buildAction((doc) => updateLabel(doc, 'label', { text: 'Gate' }))],
  ['moving a label', buildAction((doc) => setItemFrame(doc, 'label', frame))],
])('%s is one step of undo and redo', (_, performAction) => {
  const model = new SketchModel(initialDoc);
  performAction(model);
  const editedDoc = model.getDoc();
  expect(editedDoc).not.toEqual(initialDoc);
  model.undoEdit();
  expect(model.getDoc()).toBe(initialDoc);
  model.redoEdit();
  expect(model.getDoc()).toBe(editedDoc);
});

test('an edit after Undo clears Redo', () => {
  const model = new SketchModel(EMPTY_SKETCH_DOC);
  drawStroke(model, 100);
  model.undoEdit();
  drawStroke(model, 200);
  model.redoEdit();
  expect(model.getDoc().strokes).toEqual([buildStroke(200)]);
});

test('the eraser removes a stroke that it crosses between two touch events', () => {
  const model = new SketchModel(initialDoc);
  eraseAlong(model, [500, 600], [500, 750]);
  expect(model.getDoc().strokes).toEqual([buildStroke(800)]);
});

test('the eraser leaves photos and labels', () => {
  const model = new SketchModel(initialDoc);
  eraseAlong(model, [500, 0], [500, 1500]);
  expect(model.getDoc()).toEqual({ ...initialDoc, strokes: [] });
});

test('erasing nothing adds no undo step', () => {
  const model = new SketchModel(initialDoc);
  eraseAlong(model, [100, 750], [900, 750]);
  expect(model.history.get().past).toEqual([]);
});

test('a stroke in progress does not notify the subscribers of the document', () => {
  const model = new SketchModel(initialDoc);
  const listener = jest.fn();
  model.history.subscribe(listener);
  model.remainingStrokes.subscribe(listener);
  model.beginStroke(PEN, [0, 0]);
  model.continueGesture([50, 50]);
  expect(listener).not.toHaveBeenCalled();
});

test('the first stroke that exceeds 5 MB is refused', () => {
  const maxCount = Math.floor((MAX_STROKES_BYTES - 1) / `${JSON.stringify(buildStroke())},`.length);
  const strokes = Array.from({ length: maxCount - 1 }, () => buildStroke());
  const model = new SketchModel({ ...EMPTY_SKETCH_DOC, strokes });
  expect([drawStroke(model), drawStroke(model)]).toEqual(['applied', 'tooLarge']);
  expect(model.getDoc().strokes).toHaveLength(maxCount);
});
