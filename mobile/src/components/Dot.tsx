import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme/theme';
import { radius } from '../theme/tokens';

interface DotProps {
  diameter?: number;
  color?: ColorName;
}

export function Dot({ diameter = 8, color = 'accent' }: DotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radius.round,
        backgroundColor: colors[color],
      }}
    />
  );
}
