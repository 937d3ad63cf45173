import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { formatDuration } from '../../lib/formatDuration';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';

type DurationTextProps = Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'role'> & {
  durationSec: number;
};

/** Uses tabular figures, so that a running timer keeps its width. */
export function DurationText({ durationSec, ...props }: DurationTextProps): ReactElement {
  return (
    <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.text} {...props}>
      {formatDuration(durationSec)}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
