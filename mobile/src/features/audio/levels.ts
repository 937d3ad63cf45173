const LEVEL_COUNT = 90;
/** A quiet room. Anything below it shows as silence. */
const NOISE_FLOOR_DB = -55;

/** The level meter's history, oldest first. Each level is from 0 to 1. */
export const SILENT_LEVELS: readonly number[] = Array<number>(LEVEL_COUNT).fill(0);

export function appendLevel(levels: readonly number[], levelDb: number): readonly number[] {
  const level = Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB));
  return [...levels.slice(1), level];
}
