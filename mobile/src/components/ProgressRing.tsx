import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { iconSize } from '../theme/tokens';

const STROKE_WIDTH = 2.5;
const TRACK_OPACITY = 0.25;
/** Keeps the arc visible before the first progress. */
const MIN_FRACTION = 0.05;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size?: keyof typeof iconSize;
}

/** Takes the position of an Icon. The control around it carries the accessibility label. */
export function ProgressRing({ fraction, size = 'medium' }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const diameter = iconSize[size];
  const circumference = Math.PI * (diameter - STROKE_WIDTH);
  const circleProps = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - STROKE_WIDTH) / 2,
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
        <Circle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={[circumference * Math.max(fraction, MIN_FRACTION), circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
