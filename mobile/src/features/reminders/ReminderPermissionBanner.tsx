import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useServices } from '../../device/ServicesContext';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { spacing } from '../../theme/tokens';

/** Says that reminders are off, and offers to turn them on. Renders nothing while they are on. */
export function ReminderPermissionBanner({
  isHiddenWhenDenied = false,
  message,
}: {
  isHiddenWhenDenied?: boolean;
  /** Replaces the text about tasks. */
  message?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { reminders } = useRuntime();
  const permission = useObservable(reminders.permission);
  if (permission === null || permission === 'granted') return null;
  if (permission === 'denied' && isHiddenWhenDenied) return null;

  const onPress =
    permission === 'denied'
      ? systemSettings.openAppSettings
      : () => void reminders.requestPermission();
  return (
    <View style={styles.banner}>
      <Banner
        color="accent"
        icon={BellOff}
        message={message ?? t(`reminders.${permission}.message`)}
        action={{ label: t(`reminders.${permission}.action`), onPress }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
