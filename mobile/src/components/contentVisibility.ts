import { createContext, useContext, useState } from 'react';

/**
 * `covered`: a password is set and the app is not in the foreground. `locked`: the Lock screen shows.
 * The content stays mounted in both.
 */
export type ContentVisibility = 'visible' | 'covered' | 'locked';

export const ContentVisibilityContext = createContext<ContentVisibility>('visible');

export function useContentVisibility(): ContentVisibility {
  return useContext(ContentVisibilityContext);
}

/** True for a component that mounted behind the lock, until the first unlock. */
export function useIsAwaitingUnlock(): boolean {
  const isLocked = useContentVisibility() === 'locked';
  const [isAwaitingUnlock, setIsAwaitingUnlock] = useState(isLocked);
  if (isAwaitingUnlock && !isLocked) setIsAwaitingUnlock(false);
  return isAwaitingUnlock;
}
