import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { limitImageSize, type ImageProcessor } from '../device/imageProcessor';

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
      const { uri } = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release());
      return uri;
    } finally {
      context.release();
    }
  },
  getImageSize: (uri) => Image.getSize(uri),
};
