import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: size.textWidth + 2 * spacing.lg,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** The `contentContainerStyle` of a screen's list: a centred column that clears the floating button. */
export function useListContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    paddingBottom: useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE,
  };
}
