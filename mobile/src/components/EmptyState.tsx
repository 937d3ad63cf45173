import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/tokens';
import { useIsCompactWindow } from '../theme/useIsCompactWindow';
import { PageIllustration } from './PageIllustration';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Shows only the title and the actions, where the rest would push the actions out of view. */
  isMinimal?: boolean;
}>;

/** An illustration, a title and one line. `children` are its actions. */
export function EmptyState({
  title,
  message,
  icon,
  isMinimal = false,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {!isMinimal && <PageIllustration icon={icon} scale={isCompact ? 0.5 : 1} />}
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </Text>
      {!isMinimal && (
        <Text color="secondary" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compactContainer: { padding: spacing.xs },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  compactTitle: { marginTop: 0 },
  message: { maxWidth: size.dialogWidth, marginBottom: spacing.md, textAlign: 'center' },
});
