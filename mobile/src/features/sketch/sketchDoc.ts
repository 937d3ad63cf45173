import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SketchDocRow } from '../../db/entities';
import { parseJsonList } from '../../lib/untrustedJson';

/** Every coordinate and length of a SketchDoc is in this space, whatever the size of the screen. */
export const DOCUMENT_SIZE = { width: 1000, height: 1560 } as const;

export type Point = [x: number, y: number];

/** Far beyond any gesture. More extreme values overflow to NaN in the geometry. */
const MAX_MAGNITUDE = 1e6;

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= MAX_MAGNITUDE;
}

/** A sketch can have 400,000 points, too many to run a zod schema on each. */
function isPointList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((point) => Array.isArray(point) && point.length === 2 && point.every(isCoordinate))
  );
}

const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/);
const coordinateSchema = z.custom<number>(isCoordinate);
const sizeSchema = z
  .number()
  .min(1 / MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

// The objects are strict, so that an edit never drops a field that a newer release wrote.
const strokeSchema = z.strictObject({
  tool: z.enum(['pen', 'highlighter']),
  colour: colourSchema,
  width: sizeSchema,
  points: z.custom<Point[]>(isPointList),
});

const imageSchema = z.strictObject({
  attachmentId: z.string(),
  x: coordinateSchema,
  y: coordinateSchema,
  /** The width, as a fraction of the document's width. */
  scale: sizeSchema,
  /** Width divided by height. */
  aspectRatio: sizeSchema,
});

const labelSchema = z.strictObject({
  id: z.string(),
  text: z.string(),
  x: coordinateSchema,
  y: coordinateSchema,
  colour: colourSchema,
  fontSize: sizeSchema,
});

const imageReferenceSchema = z.looseObject({ attachmentId: z.string() });

export type Stroke = z.infer<typeof strokeSchema>;
export type SketchImage = z.infer<typeof imageSchema>;
export type SketchLabel = z.infer<typeof labelSchema>;
/** Drawn in the order images, strokes, labels. `x` and `y` are an item's top left corner. */
export interface SketchDoc {
  strokes: Stroke[];
  images: SketchImage[];
  labels: SketchLabel[];
}
export type SketchDocColumns = Pick<SketchDocRow, 'strokesJson' | 'imagesJson' | 'labelsJson'>;

export const EMPTY_SKETCH_DOC: SketchDoc = { strokes: [], images: [], labels: [] };

/** Returns null if a column is damaged or has an unknown format. */
export function parseSketchDoc(columns: SketchDocColumns): SketchDoc | null {
  try {
    return {
      strokes: parseJsonList(columns.strokesJson, strokeSchema),
      images: parseJsonList(columns.imagesJson, imageSchema),
      labels: parseJsonList(columns.labelsJson, labelSchema),
    };
  } catch {
    return null;
  }
}

const serializeStroke = weakMapMemoize((stroke: Stroke): string => JSON.stringify(stroke));

/** Returns the size of `serializeStrokes(strokes)`, which is ASCII, without building it. */
export function countStrokesBytes(strokes: Stroke[]): number {
  const punctuationBytes = '[]'.length + Math.max(strokes.length - 1, 0);
  return strokes.reduce(
    (total, stroke) => total + serializeStroke(stroke).length,
    punctuationBytes,
  );
}

function serializeStrokes(strokes: Stroke[]): string {
  return `[${strokes.map((stroke) => serializeStroke(stroke)).join(',')}]`;
}

export function serializeSketchDoc({ strokes, images, labels }: SketchDoc): SketchDocColumns {
  return {
    strokesJson: serializeStrokes(strokes),
    imagesJson: JSON.stringify(images),
    labelsJson: JSON.stringify(labels),
  };
}

/** Replaces each attachment id in `imagesJson`. Damaged input is returned unchanged. */
export function remapImageIds(imagesJson: string, mapId: (attachmentId: string) => string): string {
  try {
    const images = parseJsonList(imagesJson, imageReferenceSchema);
    return JSON.stringify(
      images.map((image) => ({ ...image, attachmentId: mapId(image.attachmentId) })),
    );
  } catch {
    return imagesJson;
  }
}

export function isSketchEmpty({ strokes, images, labels }: SketchDoc): boolean {
  return strokes.length + images.length + labels.length === 0;
}
