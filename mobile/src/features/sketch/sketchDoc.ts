import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SketchDocRow } from '../../db/entities';

/** Every coordinate and length of a SketchDoc is in this space, whatever the size of the screen. */
export const DOCUMENT_SIZE = { width: 1000, height: 1560 } as const;

export type Point = [x: number, y: number];

/** A sketch can have 400,000 points, too many to run a zod schema on each. */
function isPointList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every(
      (point) => Array.isArray(point) && point.length === 2 && point.every(Number.isFinite),
    )
  );
}

const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/);

const strokeSchema = z.strictObject({
  tool: z.enum(['pen', 'highlighter']),
  colour: colourSchema,
  width: z.number().positive(),
  points: z.custom<Point[]>(isPointList),
});

const imageSchema = z.strictObject({
  attachmentId: z.string(),
  x: z.number(),
  y: z.number(),
  /** The width, as a fraction of the document's width. */
  scale: z.number().positive(),
  /** Width divided by height. */
  aspectRatio: z.number().positive(),
});

const labelSchema = z.strictObject({
  id: z.string(),
  text: z.string(),
  x: z.number(),
  y: z.number(),
  colour: colourSchema,
  fontSize: z.number().positive(),
});

// The objects are strict, so that an edit never drops a field that a newer release wrote.
const sketchDocSchema = z.object({
  strokes: z.array(strokeSchema),
  images: z.array(imageSchema),
  labels: z.array(labelSchema),
});

const imageReferencesSchema = z.array(z.looseObject({ attachmentId: z.string() }));

export type Stroke = z.infer<typeof strokeSchema>;
export type SketchImage = z.infer<typeof imageSchema>;
export type SketchLabel = z.infer<typeof labelSchema>;
/** Drawn in the order images, strokes, labels. `x` and `y` are an item's top left corner. */
export type SketchDoc = z.infer<typeof sketchDocSchema>;
export type SketchDocColumns = Pick<SketchDocRow, 'strokesJson' | 'imagesJson' | 'labelsJson'>;

export const EMPTY_SKETCH_DOC: SketchDoc = { strokes: [], images: [], labels: [] };

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Returns null if a column is damaged or has an unknown format. */
export function parseSketchDoc(columns: SketchDocColumns): SketchDoc | null {
  const result = sketchDocSchema.safeParse({
    strokes: parseJson(columns.strokesJson),
    images: parseJson(columns.imagesJson),
    labels: parseJson(columns.labelsJson),
  });
  return result.data ?? null;
}

const serializeStroke = weakMapMemoize((stroke: Stroke): string => JSON.stringify(stroke));

/** The result is ASCII, so its length is its size in bytes. */
export function serializeStrokes(strokes: Stroke[]): string {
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
  const { data: images } = imageReferencesSchema.safeParse(parseJson(imagesJson));
  if (!images) return imagesJson;
  return JSON.stringify(
    images.map((image) => ({ ...image, attachmentId: mapId(image.attachmentId) })),
  );
}

export function isSketchEmpty({ strokes, images, labels }: SketchDoc): boolean {
  return strokes.length + images.length + labels.length === 0;
}
