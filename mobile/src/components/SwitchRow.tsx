import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme/theme';
import { durationMs, radius, spacing } from '../theme/tokens';
import { ListRow } from './ListRow';

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationMs.short }) },
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      trailing={track}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radius.round,
    backgroundColor: colors.onAccent,
  },
}));
