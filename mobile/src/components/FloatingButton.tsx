import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
import { Button } from './Button';

/** The height above the bottom inset that the floating button and its margins occupy. */
export const FLOATING_BUTTON_CLEARANCE = size.floatingButton + 2 * spacing.lg;

interface FloatingButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingButton({
  label,
  accessibilityLabel,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Button
      icon={Plus}
      label={label}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const useStyles = createStylesHook(({ floatingShadow }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: size.floatingButton,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
}));
