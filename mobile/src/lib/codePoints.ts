/** Length limits count code points, so that the app and the server agree. */
export function countCodePoints(text: string): number {
  // Array.from would allocate a string for each code point of a huge paste.
  let count = 0;
  for (let index = 0; index < text.length; count += 1) {
    index += (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1;
  }
  return count;
}

export function takeCodePoints(text: string, count: number): string {
  // A code point is at most two UTF-16 units.
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

export function exceedsUtf8Bytes(text: string, maxBytes: number): boolean {
  return text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes;
}
