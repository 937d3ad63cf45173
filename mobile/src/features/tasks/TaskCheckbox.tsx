import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../device/ServicesContext';
import { createStylesHook } from '../../theme/theme';
import { durationMs, radius, size } from '../../theme/tokens';

const DIAMETER = 24;

interface TaskCheckboxProps {
  title: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TaskCheckbox({ title, isChecked, onPress }: TaskCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: durationMs.short }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.5, { duration: durationMs.short }) }],
  }));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t(isChecked ? 'tasks.reopen.label' : 'tasks.complete.label', { title })}
      onPress={() => {
        haptics.playImpact();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, styles.outline]} />
      <Animated.View style={[styles.circle, styles.fill, fillStyle]}>
        <Icon icon={Check} size="small" color="onAccent" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', width: DIAMETER, height: DIAMETER, borderRadius: radius.round },
  outline: { borderWidth: 1.5, borderColor: colors.accent },
  fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
}));
