/** Length limits count code points, so that the app and the server agree. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function takeCodePoints(text: string, count: number): string {
  // A code point is at most two UTF-16 units.
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}
