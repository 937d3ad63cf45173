import type { ViewStyle } from 'react-native';
import { size, spacing } from '../theme/tokens';

/** The layout that the rows of a RowGroup share. */
export const ROW_LAYOUT: ViewStyle = {
  minHeight: size.button,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
};
