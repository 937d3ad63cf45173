import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../../theme/theme';
import { radius } from '../../../theme/tokens';

/** A rounded row that is drawn over the canvas. */
export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
}));
