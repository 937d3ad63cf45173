import type { Queryable } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Files } from '../../device/files';
import { findAttachment, type Attachment } from '../attachments/attachmentsRepository';
import {
  findDraft,
  type PhotoPaths,
  type SketchDraft,
  type SketchTarget,
} from './draftsRepository';
import { addImage } from './items';
import { EMPTY_SKETCH_DOC, parseSketchDoc, type SketchDoc } from './sketchDoc';
import { findSavedSketch } from './sketchRepository';

type StoredOrigin = 'draft' | 'sketch';

export interface LoadedSketch {
  status: 'ready';
  doc: SketchDoc;
  photoPaths: PhotoPaths;
  origin: StoredOrigin | 'photo' | 'blank';
}

export type SketchLoadResult =
  | LoadedSketch
  | { status: 'damaged'; origin: StoredOrigin }
  /** The SketchDoc or a photo is not on this device. */
  | { status: 'incomplete' }
  | { status: 'deleted' };

type LoadServices = Pick<DeviceServices, 'files' | 'imageProcessor'>;

async function hasFile(files: Files, path: string | undefined): Promise<boolean> {
  return path !== undefined && (await files.getSizeBytes(files.getUri(path))) !== null;
}

async function openContent(
  files: Files,
  { photoPaths, ...columns }: SketchDraft,
  origin: StoredOrigin,
): Promise<SketchLoadResult> {
  const doc = parseSketchDoc(columns);
  if (!doc) return { status: 'damaged', origin };
  for (const { attachmentId } of doc.images) {
    // A draft's photos never download, so it opens without them and the user can remove them.
    if (origin === 'sketch' && !(await hasFile(files, photoPaths[attachmentId])))
      return { status: 'incomplete' };
  }
  return { status: 'ready', doc, photoPaths, origin };
}

async function startFromPhoto(
  { files, imageProcessor }: LoadServices,
  { id, localUri }: Attachment,
): Promise<SketchLoadResult> {
  if (localUri === null || !(await hasFile(files, localUri))) return { status: 'incomplete' };
  const { width, height } = await imageProcessor.getImageSize(files.getUri(localUri));
  const doc = addImage(EMPTY_SKETCH_DOC, { attachmentId: id, aspectRatio: width / height }, 1);
  return { status: 'ready', doc, photoPaths: { [id]: localUri }, origin: 'photo' };
}

/** Returns the draft of `target` if it has one, and otherwise its saved content. */
export async function loadSketch(
  source: Queryable,
  services: LoadServices,
  target: SketchTarget,
): Promise<SketchLoadResult> {
  const draft = await findDraft(source, target);
  if (draft) return openContent(services.files, draft, 'draft');
  if (target.attachmentId === null)
    return { status: 'ready', doc: EMPTY_SKETCH_DOC, photoPaths: {}, origin: 'blank' };

  const attachment = await findAttachment(source, target.attachmentId);
  if (!attachment) return { status: 'deleted' };
  if (attachment.kind === 'photo') return startFromPhoto(services, attachment);
  const savedSketch = await findSavedSketch(source, attachment.id);
  return savedSketch
    ? openContent(services.files, savedSketch, 'sketch')
    : { status: 'incomplete' };
}
