import type { DeviceServices } from '../../device/DeviceServices';
import type { JpegOptions } from '../../device/imageProcessor';
import { classifyCopyError, measureAttachableFile } from './attachFailure';

const PHOTO_OPTIONS: JpegOptions = { maxEdgePx: 2048, quality: 0.85 };

/** Returns the URI of a temporary JPEG, which the caller discards. Throws AttachError. */
export async function encodePhoto(
  { files, imageProcessor }: Pick<DeviceServices, 'files' | 'imageProcessor'>,
  sourceUri: string,
): Promise<string> {
  const sizeBytes = await measureAttachableFile(files, sourceUri);
  try {
    return await imageProcessor.encodeJpeg(sourceUri, PHOTO_OPTIONS);
  } catch (error) {
    throw await classifyCopyError(files, sizeBytes, error);
  }
}
