import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { FloatingBar } from './FloatingBar';

/** Covers its parent, so that no touch changes the sketch during an operation. */
export function ProgressOverlay({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-modal collapsable={false} style={styles.overlay}>
      <FloatingBar style={styles.bar}>
        <Spinner label={label} />
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
      </FloatingBar>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.shadow,
  },
  bar: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  label: { flexShrink: 1 },
}));
