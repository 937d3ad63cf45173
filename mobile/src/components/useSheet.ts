import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { durationMs } from '../theme/tokens';

/** `closing` plays the exit animation; `dismissing` waits for iOS to remove the native modal. */
type SheetPhase = 'open' | 'closing' | 'dismissing' | 'closed';

export interface SheetController {
  phase: SheetPhase;
  /**
   * Closes the sheet, then calls `onClosed` and `action`. The action waits because iOS cannot
   * present a modal or a picker while another is closing.
   */
  close: (action?: () => unknown) => void;
  handleModalDismiss: () => void;
}

/** Controls a `<Sheet>`. The sheet opens when it mounts; `onClosed` must unmount it. */
export function useSheet(onClosed: () => void): SheetController {
  const [{ phase, action }, setState] = useState<{
    phase: SheetPhase;
    action?: (() => unknown) | undefined;
  }>({ phase: 'open' });

  const finishClosing = useEffectEvent(() => {
    onClosed();
    action?.();
  });

  useEffect(() => {
    if (phase === 'closed') finishClosing();
    if (phase !== 'closing') return undefined;
    const nextPhase = Platform.OS === 'ios' ? 'dismissing' : 'closed';
    const timer = setTimeout(
      () => setState((state) => ({ ...state, phase: nextPhase })),
      durationMs.short,
    );
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    phase,
    close: (nextAction) =>
      setState((state) =>
        state.phase === 'open' ? { phase: 'closing', action: nextAction } : state,
      ),
    handleModalDismiss: () =>
      setState((state) => (state.phase === 'dismissing' ? { ...state, phase: 'closed' } : state)),
  };
}
