import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import type { ScreenProps } from '../../navigation/routes';
import { size, spacing } from '../../theme/tokens';
import { useUpdateSettingsMutation } from '../settings/settingsApi';
import { WelcomeIllustration } from './WelcomeIllustration';

const MAX_COLUMN_HEIGHT = 840;
/** Includes its margins. With less free height, as at large text, the illustration is omitted. */
const ILLUSTRATION_HEIGHT = 280;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [updateSettings] = useUpdateSettingsMutation();
  const [freeHeight, setFreeHeight] = useState(0);
  return (
    <Screen>
      <View style={[styles.column, { paddingBottom: insets.bottom + spacing.md }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Wordmark />
            <Button
              variant="link"
              label={t('backup.restore.fromWelcome')}
              aria-label={t('backup.restore.fromWelcomeLabel')}
              style={styles.restoreButton}
              onPress={() => navigation.navigate('RestoreBackup')}
            />
          </View>
          <View
            style={styles.freeSpace}
            onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
          >
            {freeHeight >= ILLUSTRATION_HEIGHT && (
              <View style={styles.illustration}>
                <WelcomeIllustration />
              </View>
            )}
          </View>
          <View style={styles.introduction}>
            <Text role="heading" variant="hero">
              {t('welcome.headline')}
            </Text>
            <Text variant="pageBody" color="secondary">
              {t('welcome.message')}
            </Text>
          </View>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            icon={Mail}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="secondary"
            label={t('welcome.useOffline')}
            onPress={() => void updateSettings({ hasSeenWelcome: true })}
          />
          <Text variant="caption" color="secondary" style={styles.footnote}>
            {t('welcome.footnote')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.dialogWidth + 2 * spacing.xxl,
    maxHeight: MAX_COLUMN_HEIGHT,
    margin: 'auto',
  },
  content: { flexGrow: 1, padding: spacing.xxl },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  restoreButton: { marginRight: -spacing.md },
  freeSpace: { flexGrow: 1, minHeight: spacing.xxl },
  illustration: { position: 'absolute', inset: 0, justifyContent: 'center' },
  introduction: { gap: spacing.md },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
  footnote: { textAlign: 'center' },
});
