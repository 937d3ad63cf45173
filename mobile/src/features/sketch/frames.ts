// These functions are worklets, because the move and scale gestures run on the UI thread.
// A worklet can call only the worklets that are defined before it.
import { DOCUMENT_SIZE, type Point } from './sketchDoc';

export interface Size {
  width: number;
  height: number;
}

/** The rectangle of a photo or a label, in document space. */
export interface Frame extends Size {
  x: number;
  y: number;
}

/** Each corner, as fractions of the frame's width and height. */
export const CORNERS: Point[] = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

const MIN_LONG_EDGE = 160;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

/** The result stays inside the document. */
export function moveFrame(frame: Frame, [deltaX, deltaY]: Point): Frame {
  'worklet';
  return {
    width: frame.width,
    height: frame.height,
    x: clampValue(frame.x + deltaX, 0, DOCUMENT_SIZE.width - frame.width),
    y: clampValue(frame.y + deltaY, 0, DOCUMENT_SIZE.height - frame.height),
  };
}

/** Scales about `anchor`, given as fractions of the frame. The result stays inside the document. */
export function scaleFrame(frame: Frame, factor: number, anchor: Point = [0.5, 0.5]): Frame {
  'worklet';
  const limitedFactor = clampValue(
    factor,
    MIN_LONG_EDGE / Math.max(frame.width, frame.height),
    Math.min(DOCUMENT_SIZE.width / frame.width, DOCUMENT_SIZE.height / frame.height),
  );
  const width = frame.width * limitedFactor;
  const height = frame.height * limitedFactor;
  return moveFrame({ x: frame.x, y: frame.y, width, height }, [
    (frame.width - width) * anchor[0],
    (frame.height - height) * anchor[1],
  ]);
}

/** Moves `corner` along the diagonal, so that the aspect ratio and the opposite corner stay. */
export function dragCorner(frame: Frame, corner: Point, [deltaX, deltaY]: Point): Frame {
  'worklet';
  const diagonalX = (2 * corner[0] - 1) * frame.width;
  const diagonalY = (2 * corner[1] - 1) * frame.height;
  const growth = (deltaX * diagonalX + deltaY * diagonalY) / (diagonalX ** 2 + diagonalY ** 2);
  return scaleFrame(frame, 1 + growth, [1 - corner[0], 1 - corner[1]]);
}

export function findCorner(frame: Frame, [x, y]: Point, maxDistance: number): Point | undefined {
  'worklet';
  return CORNERS.find(
    (corner) =>
      Math.hypot(frame.x + corner[0] * frame.width - x, frame.y + corner[1] * frame.height - y) <=
      maxDistance,
  );
}

/** A frame that is narrower or lower than `minEdge` counts as that large. */
export function containsPoint(frame: Frame, [x, y]: Point, minEdge: number): boolean {
  'worklet';
  return (
    Math.abs(frame.x + frame.width / 2 - x) <= Math.max(frame.width, minEdge) / 2 &&
    Math.abs(frame.y + frame.height / 2 - y) <= Math.max(frame.height, minEdge) / 2
  );
}
