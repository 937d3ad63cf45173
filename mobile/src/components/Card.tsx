import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { radius } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
