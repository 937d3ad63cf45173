import { MAX_STROKES_BYTES } from '../../db/limits';
import { createObservable, type Observable } from '../../lib/observable';
import { countStrokesBytes, type Point, type SketchDoc, type Stroke } from './sketchDoc';
import { eraseStrokes } from './strokeGeometry';

const MAX_UNDO_STEPS = 500;
/** A finger at rest reports many points that would add size and no shape. */
const MIN_POINT_DISTANCE = 1.5;

interface History {
  past: SketchDoc[];
  present: SketchDoc;
  future: SketchDoc[];
}

export interface Eraser {
  position: Point;
  diameter: number;
}

function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
}

/** An open sketch: its undo history and the gesture in progress. It does no I/O. */
export class SketchModel {
  readonly history: Observable<History>;
  /** Outside `history`, so that a touch event updates only the layer that draws it. */
  readonly currentStroke = createObservable<Stroke | null>(null);
  readonly eraser = createObservable<Eraser | null>(null);
  /** The strokes that the eraser has left so far. Null unless this gesture has erased one. */
  readonly remainingStrokes = createObservable<Stroke[] | null>(null);

  constructor(initialDoc: SketchDoc) {
    this.history = createObservable<History>({ past: [], present: initialDoc, future: [] });
  }

  getDoc(): SketchDoc {
    return this.history.get().present;
  }

  /** Applies `edit` as one undo step. */
  applyEdit(edit: (doc: SketchDoc) => SketchDoc): void {
    const { past, present } = this.history.get();
    this.history.set({
      past: [...past, present].slice(-MAX_UNDO_STEPS),
      present: edit(present),
      future: [],
    });
  }

  undoEdit(): void {
    const { past, present, future } = this.history.get();
    const previousDoc = past.at(-1);
    if (!previousDoc) return;
    this.history.set({
      past: past.slice(0, -1),
      present: previousDoc,
      future: [present, ...future],
    });
  }

  redoEdit(): void {
    const { past, present, future } = this.history.get();
    const [nextDoc, ...laterDocs] = future;
    if (nextDoc)
      this.history.set({ past: [...past, present], present: nextDoc, future: laterDocs });
  }

  beginStroke(style: Omit<Stroke, 'points'>, point: Point): void {
    this.currentStroke.set({ ...style, points: [roundPoint(point)] });
  }

  beginErasing(diameter: number, position: Point): void {
    this.moveEraser({ position, diameter }, position);
  }

  continueGesture(point: Point): void {
    const stroke = this.currentStroke.get();
    const eraser = this.eraser.get();
    if (stroke) this.extendStroke(stroke, point);
    if (eraser) this.moveEraser(eraser, point);
  }

  /** Makes the gesture one undo step. Returns `tooLarge`, and drops the stroke, past the limit. */
  endGesture(): 'applied' | 'tooLarge' {
    const stroke = this.currentStroke.get();
    const strokes = stroke ? [...this.getDoc().strokes, stroke] : this.remainingStrokes.get();
    const isTooLarge = strokes !== null && countStrokesBytes(strokes) > MAX_STROKES_BYTES;
    if (strokes && !isTooLarge) this.applyEdit((doc) => ({ ...doc, strokes }));
    this.currentStroke.set(null);
    this.eraser.set(null);
    this.remainingStrokes.set(null);
    return isTooLarge ? 'tooLarge' : 'applied';
  }

  private extendStroke(stroke: Stroke, point: Point): void {
    const [lastX, lastY] = stroke.points.at(-1) ?? point;
    if (Math.hypot(point[0] - lastX, point[1] - lastY) < MIN_POINT_DISTANCE) return;
    this.currentStroke.set({ ...stroke, points: [...stroke.points, roundPoint(point)] });
  }

  private moveEraser({ position, diameter }: Eraser, nextPosition: Point): void {
    const strokes = this.remainingStrokes.get() ?? this.getDoc().strokes;
    const remainingStrokes = eraseStrokes(strokes, [position, nextPosition], diameter);
    if (remainingStrokes.length < strokes.length) this.remainingStrokes.set(remainingStrokes);
    this.eraser.set({ position: nextPosition, diameter });
  }
}
