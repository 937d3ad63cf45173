import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { durationMs } from '../../theme/tokens';

const COLLAPSE_DELAY_MS = durationMs.medium;
const COLLAPSE_DURATION_MS = durationMs.short;

interface RowExit {
  isExiting: boolean;
  startExit: () => Promise<void>;
  /** For the row's `Animated.View`, whose parent must clip it. */
  exitStyle: AnimatedStyle<ViewStyle>;
  measureRow: (event: LayoutChangeEvent) => void;
}

/** Collapses a row, then calls `removeRow`. The row returns if that resolves to false. */
export function useRowExit(removeRow: () => Promise<boolean>): RowExit {
  const [isExiting, setIsExiting] = useState(false);
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const exitStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginTop: -height.get() * progress.get(),
  }));

  async function startExit(): Promise<void> {
    if (isExiting) return;
    setIsExiting(true);
    progress.set(withDelay(COLLAPSE_DELAY_MS, withTiming(1, { duration: COLLAPSE_DURATION_MS })));
    // Unlike the animation's callback, a timer still fires if the row unmounts.
    await new Promise((resolve) => setTimeout(resolve, COLLAPSE_DELAY_MS + COLLAPSE_DURATION_MS));
    if (await removeRow()) return;
    progress.set(0);
    setIsExiting(false);
  }

  return {
    isExiting,
    startExit,
    exitStyle,
    measureRow: ({ nativeEvent }) => height.set(nativeEvent.layout.height),
  };
}
