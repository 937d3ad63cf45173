import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/tokens';
import { PageIllustration } from './PageIllustration';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{ title: string; message: string; icon?: LucideIcon }>;

/** An illustration, a title and one line. `children` are its actions. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <PageIllustration icon={icon} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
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
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { maxWidth: size.dialogWidth, marginBottom: spacing.md, textAlign: 'center' },
});
