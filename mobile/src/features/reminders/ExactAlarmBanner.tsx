import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useServices } from '../../device/ServicesContext';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { spacing } from '../../theme/tokens';

/** Offers Android's "Alarms & reminders" permission while reminders are on but can arrive late. */
export function ExactAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { reminders } = useRuntime();
  const permission = useObservable(reminders.permission);
  const hasExactAlarms = useObservable(reminders.hasExactAlarms);
  if (permission !== 'granted' || hasExactAlarms) return null;
  return (
    <View style={styles.banner}>
      <Banner
        color="accent"
        icon={AlarmClock}
        message={t('reminders.inexact.message')}
        action={{
          label: t('reminders.inexact.action'),
          onPress: notifications.openExactAlarmSettings,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
