import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs } from '../theme/tokens';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 48;
/** The fraction of the finger's travel that the content follows. */
const FOLLOW_RATIO = 0.3;

interface SwipeAreaProps extends PropsWithChildren {
  /** `step` is 1 for a swipe to the left (forward) and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new content enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: durationMs.medium }));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
