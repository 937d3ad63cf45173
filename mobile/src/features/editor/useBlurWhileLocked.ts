import { useEffect } from 'react';
import { useContentVisibility } from '../../components/contentVisibility';
import type { EditorBridge } from './EditorBridge';

/** Saves the page when the app locks, and keeps the keyboard out of it until the unlock. */
export function useBlurWhileLocked(bridge: EditorBridge): void {
  const isLocked = useContentVisibility() === 'locked';

  useEffect(() => {
    if (!isLocked) return undefined;
    function blurAndSave(): void {
      if (bridge.isFocused.get()) bridge.sendRequest({ type: 'blur' });
      void bridge.session.save();
    }
    blurAndSave();
    // The blur can commit an IME composition, and a reloaded document takes focus by itself.
    return bridge.isFocused.subscribe(blurAndSave);
  }, [bridge, isLocked]);
}
