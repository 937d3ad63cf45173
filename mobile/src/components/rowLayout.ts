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

/** Holds a row's label and value. A value that does not fit moves under the label. */
export const ROW_TEXT_LAYOUT: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: spacing.md,
  paddingVertical: spacing.sm,
};
