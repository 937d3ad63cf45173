import { weakMapMemoize } from '@reduxjs/toolkit';
import { getStroke } from 'perfect-freehand';
import type { Point, Stroke } from './sketchDoc';

/** How much a fast movement narrows the line. */
const THINNING = { pen: 0.25, highlighter: 0 };
/** How much the line is smoothed, at the cost of cutting corners. */
const STREAMLINE = 0.35;

type Segment = [start: Point, end: Point];

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the filled outline of `stroke` as SVG path data. */
export function buildStrokePath({ tool, width, points }: Stroke): string {
  const outline = getStroke(points, {
    size: width,
    thinning: THINNING[tool],
    streamline: STREAMLINE,
    last: true,
  });
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return {
      control: `${x.toFixed(1)} ${y.toFixed(1)}`,
      end: `${((x + nextX) / 2).toFixed(1)} ${((y + nextY) / 2).toFixed(1)}`,
    };
  });
  const commands = curves.map(({ control, end }) => `Q${control} ${end}`);
  return `M${curves.at(-1)?.end ?? '0 0'}${commands.join('')}Z`;
}

function computeBounds(points: Point[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

const getStrokeBounds = weakMapMemoize(({ points, width }: Stroke): Bounds =>
  computeBounds(points, width / 2),
);

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

function computeDistanceToSegment([x, y]: Point, [[x1, y1], [x2, y2]]: Segment): number {
  const squaredLength = (x2 - x1) ** 2 + (y2 - y1) ** 2;
  const projection = (x - x1) * (x2 - x1) + (y - y1) * (y2 - y1);
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, projection / squaredLength));
  return Math.hypot(x - x1 - fraction * (x2 - x1), y - y1 - fraction * (y2 - y1));
}

/** The sign tells on which side of the segment's line the point is. */
function computeCrossProduct([x, y]: Point, [[x1, y1], [x2, y2]]: Segment): number {
  return (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);
}

function computeSegmentDistance(first: Segment, second: Segment): number {
  const isCrossing =
    computeCrossProduct(first[0], second) * computeCrossProduct(first[1], second) < 0 &&
    computeCrossProduct(second[0], first) * computeCrossProduct(second[1], first) < 0;
  if (isCrossing) return 0;
  return Math.min(
    computeDistanceToSegment(first[0], second),
    computeDistanceToSegment(first[1], second),
    computeDistanceToSegment(second[0], first),
    computeDistanceToSegment(second[1], first),
  );
}

/** Removes the strokes that a circle of `diameter` touches as it moves along `movement`. */
export function eraseStrokes(strokes: Stroke[], movement: Segment, diameter: number): Stroke[] {
  const eraserBounds = computeBounds(movement, diameter / 2);

  function isTouched(stroke: Stroke): boolean {
    if (!doBoundsOverlap(getStrokeBounds(stroke), eraserBounds)) return false;
    const maxDistance = (diameter + stroke.width) / 2;
    return stroke.points.some(
      (point, index, points) =>
        computeSegmentDistance([points[index - 1] ?? point, point], movement) <= maxDistance,
    );
  }

  return strokes.filter((stroke) => !isTouched(stroke));
}
