// An item is a photo or a label. A photo's item id is its `attachmentId`.
import { moveFrame, type Frame, type Size } from './frames';
import { DOCUMENT_SIZE, type SketchDoc, type SketchImage, type SketchLabel } from './sketchDoc';

/** A longer label wraps. */
export const MAX_LABEL_WIDTH = 880;
export const LABEL_LINE_HEIGHT_EM = 1.25;
/** Slightly above the mean of the label font, so that an estimated width is rarely too small. */
const CHARACTER_WIDTH_EM = 0.62;
/** Successive items are offset, so that a new one does not hide the previous one. */
const CASCADE_STEP = 80;
const CASCADE_LENGTH = 5;

type LabelContent = Pick<SketchLabel, 'text' | 'colour' | 'fontSize'>;

export function getImageFrame({ x, y, scale, aspectRatio }: SketchImage): Frame {
  const width = scale * DOCUMENT_SIZE.width;
  return { x, y, width, height: width / aspectRatio };
}

export function estimateLabelSize({ text, fontSize }: LabelContent): Size {
  const textWidth = text.length * fontSize * CHARACTER_WIDTH_EM;
  return {
    width: Math.min(textWidth, MAX_LABEL_WIDTH),
    height: Math.ceil(textWidth / MAX_LABEL_WIDTH) * fontSize * LABEL_LINE_HEIGHT_EM,
  };
}

function computeInitialFrame(size: Size, itemIndex: number): Frame {
  const x = (DOCUMENT_SIZE.width - size.width) / 2;
  const y = (DOCUMENT_SIZE.height - size.height) / 2;
  return moveFrame({ ...size, x, y }, [0, (itemIndex % CASCADE_LENGTH) * CASCADE_STEP]);
}

/** Centres a photo. At a `coverage` of 1 it is as large as the document allows. */
export function addImage(
  doc: SketchDoc,
  { attachmentId, aspectRatio }: Pick<SketchImage, 'attachmentId' | 'aspectRatio'>,
  coverage: number,
): SketchDoc {
  const width = coverage * Math.min(DOCUMENT_SIZE.width, DOCUMENT_SIZE.height * aspectRatio);
  const { x, y } = computeInitialFrame({ width, height: width / aspectRatio }, doc.images.length);
  const image = { attachmentId, x, y, scale: width / DOCUMENT_SIZE.width, aspectRatio };
  return { ...doc, images: [...doc.images, image] };
}

export function addLabel(doc: SketchDoc, id: string, content: LabelContent): SketchDoc {
  const { x, y } = computeInitialFrame(estimateLabelSize(content), doc.labels.length);
  return { ...doc, labels: [...doc.labels, { ...content, id, x, y }] };
}

/** Moves the label if it would no longer fit in the document. */
export function updateLabel(doc: SketchDoc, id: string, changes: Partial<LabelContent>): SketchDoc {
  const labels = doc.labels.map((label) => {
    if (label.id !== id) return label;
    const updatedLabel = { ...label, ...changes };
    const { x, y } = moveFrame({ ...updatedLabel, ...estimateLabelSize(updatedLabel) }, [0, 0]);
    return { ...updatedLabel, x, y };
  });
  return { ...doc, labels };
}

/** A label takes only the position of the frame. */
export function setItemFrame(doc: SketchDoc, id: string, { x, y, width }: Frame): SketchDoc {
  const scale = width / DOCUMENT_SIZE.width;
  return {
    ...doc,
    images: doc.images.map((image) =>
      image.attachmentId === id ? { ...image, x, y, scale } : image,
    ),
    labels: doc.labels.map((label) => (label.id === id ? { ...label, x, y } : label)),
  };
}

export function removeItem(doc: SketchDoc, id: string): SketchDoc {
  return {
    ...doc,
    images: doc.images.filter((image) => image.attachmentId !== id),
    labels: doc.labels.filter((label) => label.id !== id),
  };
}
