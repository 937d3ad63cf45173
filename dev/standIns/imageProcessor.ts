import { limitImageSize, type ImageProcessor } from '@daybinder/mobile/src/device/imageProcessor';
import { readBlob } from './files';

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
  return context;
}

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const { width, height } = limitImageSize(bitmap, maxEdgePx);
    const context = createCanvasContext(width, height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return URL.createObjectURL(await context.canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
  async getImageSize(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  },
};
