/** Returns `M:SS`, or `H:MM:SS` from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = String(Math.floor(durationSec / 60) % 60);
  const seconds = String(Math.floor(durationSec) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
