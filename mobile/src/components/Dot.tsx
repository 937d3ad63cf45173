import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';

/** A dot in the accent colour. */
export function Dot({ diameter = 8 }: { diameter?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radius.round,
        backgroundColor: colors.accent,
      }}
    />
  );
}
