/** Returns a name or title as one trimmed line in NFC. */
export function normalizeLine(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}
