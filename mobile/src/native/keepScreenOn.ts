import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Prevents the screen timeout until the returned function is called. */
export function keepScreenOn(tag: 'playback' | 'progress' | 'recording'): () => void {
  // Both reject while Android has no activity, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
