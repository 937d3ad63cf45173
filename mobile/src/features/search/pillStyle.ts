import type { ViewStyle } from 'react-native';
import type { Theme } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';

/** The shape that the search field shares with the button that leads to it. */
export function getPillStyle({ colors }: Theme): ViewStyle {
  return {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  };
}
