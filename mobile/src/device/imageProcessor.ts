export interface JpegOptions {
  /** A larger image is scaled down. A smaller one keeps its size. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes a temporary, upright JPEG without metadata, on white, and returns its URI. */
  encodeJpeg: (sourceUri: string, options: JpegOptions) => Promise<string>;
  /** Rejects if the file cannot be decoded. */
  getImageSize: (uri: string) => Promise<ImageSize>;
}

interface ImageSize {
  width: number;
  height: number;
}

export function limitImageSize({ width, height }: ImageSize, maxEdgePx: number): ImageSize {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
