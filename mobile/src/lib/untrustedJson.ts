// Reads JSON from a backup or another device without letting it exhaust the memory.
import type { ZodType } from 'zod';

/** A shorter text is safe to parse whatever it holds, so it is not scanned. */
const MAX_UNSCANNED_LENGTH = 5 * 1024 * 1024;
/** A value takes two characters in JSON, but tens of bytes once parsed. */
const MAX_VALUE_COUNT = 1_000_000;

function hasTooManyValues(json: string): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_VALUE_COUNT; index += 1) {
    const character = json.charAt(index);
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && '[{,'.includes(character)) valueCount += 1;
  }
  return valueCount > MAX_VALUE_COUNT;
}

/** Throws if `json` is invalid, or is long and has too many values. */
export function parseUntrustedJson(json: string): unknown {
  if (json.length > MAX_UNSCANNED_LENGTH && hasTooManyValues(json)) {
    throw new Error(`json of length ${json.length} must have at most ${MAX_VALUE_COUNT} values`);
  }
  return JSON.parse(json);
}

/** Throws at the first invalid item. `z.array` would build an issue for each of millions. */
export function parseJsonList<Item>(json: string, itemSchema: ZodType<Item>): Item[] {
  const items = parseUntrustedJson(json);
  if (!Array.isArray(items)) throw new Error(`json must be an array, got ${typeof items}`);
  return items.map((item) => itemSchema.parse(item));
}
