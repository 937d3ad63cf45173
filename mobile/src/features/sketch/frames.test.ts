import { dragCorner, moveFrame, scaleFrame } from './frames';

const frame = { x: 200, y: 200, width: 400, height: 200 };

test('a moved frame stays inside the document', () => {
  expect(moveFrame(frame, [5000, -5000])).toEqual({ ...frame, x: 600, y: 0 });
});

test('a dragged corner keeps the opposite corner and the aspect ratio', () => {
  expect(dragCorner(frame, [0, 0], [200, 100])).toEqual({
    x: 400,
    y: 300,
    width: 200,
    height: 100,
  });
});

test('a corner dragged past the opposite one stops at the minimum size', () => {
  expect(dragCorner(frame, [1, 1], [-900, -900])).toEqual({ ...frame, width: 160, height: 80 });
});

test('a frame grows to at most the size of the document', () => {
  expect(scaleFrame(frame, 10)).toEqual({ x: 0, y: 50, width: 1000, height: 500 });
});
