import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../device/ServicesContext';
import { spacing } from '../../theme/tokens';

const RESEND_DELAY_SEC = 30;

interface ResendButtonProps {
  codeSentAt: Date;
  /** The code no longer works, so there is nothing to wait for. */
  skipsCountdown: boolean;
  onPress: () => void;
}

export function ResendButton({
  codeSentAt,
  skipsCountdown,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  // Derived from the clock, because timers stop while the user is in the mail app.
  const [now, setNow] = useState(clock.getNow);
  const elapsedSec = Math.floor((now.getTime() - codeSentAt.getTime()) / millisecondsInSecond);
  const seconds = RESEND_DELAY_SEC - Math.max(0, elapsedSec);
  const isWaiting = seconds > 0 && !skipsCountdown;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(clock.getNow()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  if (!isWaiting) return <Button variant="link" label={t('auth.code.resend')} onPress={onPress} />;
  return (
    <Text role="timer" variant="labelMedium" color="secondary" style={styles.countdown}>
      {t('auth.code.resendIn', { seconds })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
