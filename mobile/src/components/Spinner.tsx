import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme';

export function Spinner({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.accent} />;
}
