import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../../components/HeaderBar';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useKeyboardClearance } from '../../components/useKeyboardClearance';
import { BackButton } from '../../navigation/BackButton';
import { size, spacing } from '../../theme/tokens';

type SignInLayoutProps = PropsWithChildren<{ icon: LucideIcon; title: string; message: string }>;

export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardClearance = useKeyboardClearance();
  return (
    <Screen>
      <HeaderBar leading={<BackButton />} />
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <IconBadge icon={icon} />
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="row" color="secondary">
            {message}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.dialogWidth + 2 * spacing.xxl,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
  },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
