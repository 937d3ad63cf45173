import type { Database } from '@daybinder/mobile/src/db/database';
import { MAX_STROKES_BYTES } from '@daybinder/mobile/src/db/limits';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import {
  createAttachmentStorage,
  getAttachmentPath,
} from '@daybinder/mobile/src/features/attachments/attachmentStorage';
import { writeDraft } from '@daybinder/mobile/src/features/sketch/draftsRepository';
import { getImageFrame } from '@daybinder/mobile/src/features/sketch/items';
import {
  countStrokesBytes,
  DOCUMENT_SIZE,
  serializeSketchDoc,
  type Point,
  type SketchImage,
  type SketchLabel,
  type Stroke,
} from '@daybinder/mobile/src/features/sketch/sketchDoc';
import {
  insertSketchContent,
  PHOTO_MIME,
} from '@daybinder/mobile/src/features/sketch/sketchRepository';
import { buildStrokePath } from '@daybinder/mobile/src/features/sketch/strokeGeometry';
import {
  HIGHLIGHTER_OPACITY,
  INK_COLOURS,
  PAPER_COLOUR,
} from '@daybinder/mobile/src/features/sketch/tools';
import { createCanvasContext } from '../standIns/imageProcessor';
import { getPageId } from './getPageId';
import { drawPicture, RIDGE } from './pictures';

const PAGE_TITLE = 'Three things to keep';
const POINT_COUNT = 48;
const { black, red, yellow } = INK_COLOURS;

/** `getPoint` receives fractions from 0 to 1. */
function buildStroke(colour: string, getPoint: (fraction: number) => Point): Stroke {
  const points = Array.from({ length: POINT_COUNT }, (_, index) =>
    getPoint(index / (POINT_COUNT - 1)),
  );
  return { tool: 'pen', colour, width: 10, points };
}

const IMAGE: SketchImage = { attachmentId: '', x: 100, y: 160, scale: 0.8, aspectRatio: 4 / 3 };
const LABEL: SketchLabel = {
  id: 'label',
  text: 'Lunch stop here',
  x: 410,
  y: 1005,
  colour: black,
  fontSize: 56,
};
const STROKES: Stroke[] = [
  buildStroke(red, (fraction) => [
    380 + 110 * Math.sin(fraction * 6.8),
    370 - (90 + 12 * fraction) * Math.cos(fraction * 6.8),
  ]),
  buildStroke(red, (fraction) => [
    330 + 40 * fraction - 80 * Math.sin(fraction * Math.PI),
    500 + 490 * fraction,
  ]),
  buildStroke(red, (fraction) => [300 + 72 * fraction, 972 + 20 * fraction]),
  buildStroke(red, (fraction) => [372, 918 + 74 * fraction]),
  {
    ...buildStroke(yellow, (fraction) => [420 + 410 * fraction, 1042]),
    tool: 'highlighter',
    width: 72,
  },
  buildStroke(black, (fraction) => [
    150 + 700 * fraction,
    1300 - 65 * Math.sin(fraction * 13.5 - 0.6),
  ]),
];

interface SampleSketch {
  name: string;
  fault?: 'damagedStrokes' | 'missingPhoto' | 'sizeLimit';
}

const SAMPLE_SKETCH: SampleSketch = { name: 'Next walk.png' };
/** Added to the sample notebook of the same name. */
const EXTRA_SKETCHES: Record<string, SampleSketch[]> = {
  fullSketch: [{ name: 'Full sketch.png', fault: 'sizeLimit' }],
  sketches: [
    { name: 'Damaged sketch.png', fault: 'damagedStrokes' },
    { name: 'Incomplete sketch.png', fault: 'missingPhoto' },
  ],
};

const DAMAGED_DRAFT = { strokesJson: '[', imagesJson: '[]', labelsJson: '[]', photoPaths: {} };

/** Adds a dot with so many points that no further stroke fits. */
function fillToSizeLimit(strokes: Stroke[]): Stroke[] {
  const point: Point = [150.5, 1336.5];
  const dot = buildStroke(black, () => point);
  const freeBytes = MAX_STROKES_BYTES - countStrokesBytes([...strokes, dot]);
  const pointCount = POINT_COUNT + Math.floor(freeBytes / `${JSON.stringify(point)},`.length);
  return [...strokes, { ...dot, points: new Array<Point>(pointCount).fill(point) }];
}

/** Seeding runs before the app renders, so there is no view to capture. */
async function drawSketch(photo: Blob): Promise<Blob> {
  const context = createCanvasContext(DOCUMENT_SIZE.width, DOCUMENT_SIZE.height);
  const { x, y, width, height } = getImageFrame(IMAGE);
  context.fillStyle = PAPER_COLOUR;
  context.fillRect(0, 0, DOCUMENT_SIZE.width, DOCUMENT_SIZE.height);
  context.drawImage(await createImageBitmap(photo), x, y, width, height);
  for (const stroke of STROKES) {
    context.globalAlpha = stroke.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1;
    context.fillStyle = stroke.colour;
    context.fill(new Path2D(buildStrokePath(stroke)));
  }
  Object.assign(context, {
    globalAlpha: 1,
    fillStyle: LABEL.colour,
    font: `600 ${LABEL.fontSize}px Arial, sans-serif`,
  });
  context.fillText(LABEL.text, LABEL.x, LABEL.y + LABEL.fontSize);
  return context.canvas.convertToBlob();
}

export async function seedSampleSketches(
  database: Database,
  services: DeviceServices,
  sampleName: string,
): Promise<void> {
  const storage = createAttachmentStorage(database, services);
  const pageId = await getPageId(database, PAGE_TITLE);
  const photo = await drawPicture(RIDGE);
  const imageUri = URL.createObjectURL(await drawSketch(photo));
  const samples = [SAMPLE_SKETCH, ...(EXTRA_SKETCHES[sampleName] ?? [])];
  if (sampleName === 'damagedDraft')
    await writeDraft(database, { pageId, attachmentId: null }, DAMAGED_DRAFT);

  for (const { name, fault } of samples) {
    const attachmentId = services.idGenerator.generateId();
    const localUri = getAttachmentPath({ id: attachmentId, mime: PHOTO_MIME });
    if (fault !== 'missingPhoto')
      await services.files.copyFile(URL.createObjectURL(photo), localUri);
    const columns = serializeSketchDoc({
      strokes: fault === 'sizeLimit' ? fillToSizeLimit(STROKES) : STROKES,
      images: [{ ...IMAGE, attachmentId }],
      labels: [LABEL],
    });
    if (fault === 'damagedStrokes') columns.strokesJson = columns.strokesJson.slice(0, -1);
    await storage.attachFile(
      imageUri,
      { pageId, name, kind: 'sketch', mime: 'image/png' },
      (transaction, id) =>
        insertSketchContent(transaction, { id, pageId, name }, columns, [
          { id: attachmentId, localUri, sizeBytes: photo.size },
        ]),
    );
  }
}
