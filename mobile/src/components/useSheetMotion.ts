import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { durationMs } from '../theme/tokens';
import type { SheetController } from './useSheet';

const DISMISS_DISTANCE = 80;
const EXIT_TIMING = { duration: durationMs.short, easing: Easing.in(Easing.quad) };

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** A bottom sheet slides and can be dragged down to close. A centred one fades. */
export function useSheetMotion(sheet: SheetController, isCentered: boolean): SheetMotion {
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const isOpen = sheet.phase === 'open';

  useEffect(() => {
    progress.set(
      isOpen
        ? withTiming(1, { duration: durationMs.medium, easing: Easing.out(Easing.cubic) })
        : withTiming(0, EXIT_TIMING),
    );
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isCentered ? progress.get() : 1,
    transform: [
      { translateY: isCentered ? 0 : (1 - progress.get()) * windowHeight + dragOffset.get() },
    ],
  }));
  const dragGesture = Gesture.Pan()
    .enabled(!isCentered)
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) sheet.close();
      // The offset always returns, because a form's `close` can leave the sheet open.
      dragOffset.set(withTiming(0, EXIT_TIMING));
    });

  return { scrimStyle, panelStyle, dragGesture };
}
