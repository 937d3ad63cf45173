import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../../../components/FormScrollView';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useKeyboardClearance } from '../../../components/useKeyboardClearance';
import { size, spacing } from '../../../theme/tokens';
import { useIsCompactWindow } from '../../../theme/useIsCompactWindow';

type LockLayoutProps = PropsWithChildren<{ title: string; message: string; footer: ReactNode }>;

export function LockLayout({ title, message, footer, children }: LockLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  const keyboardClearance = useKeyboardClearance();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <FormScrollView
          bottomOffset={keyboardClearance}
          contentContainerStyle={[
            styles.content,
            isCompact && styles.compactContent,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.topSpacer} />
          <View style={styles.header}>
            <Logo size={isCompact ? 48 : 76} />
            <Text role="heading" variant={isCompact ? 'title' : 'display'} style={styles.title}>
              {title}
            </Text>
            <Text variant={isCompact ? 'body' : 'row'} color="secondary" style={styles.message}>
              {message}
            </Text>
          </View>
          <View style={styles.controls}>{children}</View>
          <View style={styles.bottomSpacer} />
          <View style={styles.controls}>{footer}</View>
        </FormScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialogWidth,
    paddingHorizontal: spacing.xxl,
  },
  compactContent: { paddingHorizontal: spacing.lg },
  topSpacer: { flexGrow: 1, minHeight: spacing.lg },
  bottomSpacer: { flexGrow: 2, minHeight: spacing.lg },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xxl },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { textAlign: 'center' },
  controls: { gap: spacing.sm },
});
