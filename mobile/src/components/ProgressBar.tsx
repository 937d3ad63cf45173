import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.tint },
  fill: {
    height: spacing.xs,
    minWidth: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
