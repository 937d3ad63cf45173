/** Returns a name or title as one trimmed line in NFC, without control characters. */
export function normalizeLine(input: string): string {
  return input
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
