import { takeCodePoints } from './codePoints';

const MAX_FILE_NAME_BYTES = 255;
/** An extension has a letter, so that "Minutes 09.41" has none. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{1,10}$/i;

/** `extension` includes its dot, or is empty. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const dotIndex = name.search(EXTENSION_PATTERN);
  if (dotIndex <= 0) return { stem: name, extension: '' };
  return { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) };
}

/** Converts any text to one path segment that common file systems accept. */
export function toSafeFileName(name: string): string {
  const { stem, extension } = splitFileName(name.replace(/^\.|[\p{Cc}/\\:*?"<>|]/gu, '_') || '_');
  for (let length = MAX_FILE_NAME_BYTES; ; length -= 1) {
    const fileName = takeCodePoints(stem, length) + extension;
    if (new TextEncoder().encode(fileName).length <= MAX_FILE_NAME_BYTES) return fileName;
  }
}
