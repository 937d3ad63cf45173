import { requireNativeModule } from 'expo';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';
import { limitImageSize, type ImageProcessor } from '../device/imageProcessor';

interface OpaqueJpeg {
  saveJpegOnWhite: (image: ImageRef, quality: number) => Promise<string>;
}

/** The library makes transparent pixels black on Android, so modules/opaque-jpeg saves there. */
async function saveJpeg(image: ImageRef, quality: number): Promise<string> {
  if (Platform.OS === 'android') {
    return requireNativeModule<OpaqueJpeg>('OpaqueJpeg').saveJpegOnWhite(image, quality);
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
}

// The library applies the EXIF orientation when it decodes, and writes no metadata.
// Bitmaps are released explicitly: a selection of large photos can exhaust memory before a GC.
export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const original = await context.renderAsync();
      const size = limitImageSize(original, maxEdgePx);
      original.release();
      const resized = await context.resize(size).renderAsync();
      return await saveJpeg(resized, quality).finally(() => resized.release());
    } finally {
      context.release();
    }
  },
  getImageSize: (uri) => Image.getSize(uri),
};
