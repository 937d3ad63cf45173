import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { useServices } from '../../../device/ServicesContext';
import { useBackgroundListener } from '../../../device/useBackgroundListener';
import { useRuntime } from '../../../startup/runtime';
import { opacity, spacing } from '../../../theme/tokens';
import { BACKOFF_FAILURE_COUNT } from '../backoff';
import { BackoffBanner } from '../BackoffBanner';
import type { LockRecord } from '../lockRecord';
import { PasswordField } from '../PasswordField';
import { useBackoffSeconds } from '../useBackoffSeconds';

interface UnlockFormProps {
  record: LockRecord;
  /** The form is on screen and the app is in the foreground. */
  isInteractive: boolean;
}

type UnlockStatus =
  'idle' | 'checking' | 'emptyPassword' | 'wrongPassword' | 'biometricsUnavailable';

export function UnlockForm({ record, isInteractive }: UnlockFormProps): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { lock } = useRuntime();
  const backoffSeconds = useBackoffSeconds();
  const inputRef = useRef<TextInput>(null);
  const hasPromptedRef = useRef(false);
  const [password, setPassword] = useState('');
  const [status, setStatus] = useState<UnlockStatus>('idle');
  const isBlocked = backoffSeconds > 0;
  const canSubmit = !isBlocked && status !== 'checking';

  // The next person to open the app could reveal or submit the typed text.
  useBackgroundListener(() => setPassword(''));

  async function submitPassword(): Promise<void> {
    if (!canSubmit) return;
    if (password === '') {
      setStatus('emptyPassword');
      return;
    }
    setStatus('checking');
    if (await lock.unlockWithPassword(password)) return;
    setPassword('');
    setStatus('wrongPassword');
    if (lock.passwordStore.getRemainingBackoffMs() > 0) inputRef.current?.blur();
    else inputRef.current?.focus();
  }

  async function promptForBiometrics(): Promise<void> {
    hasPromptedRef.current = true;
    if (await lock.unlockWithBiometrics(biometrics)) return;
    if (!(await biometrics.isAvailable())) setStatus('biometricsUnavailable');
    inputRef.current?.focus();
  }

  // The prompt opens by itself only once: closing it returns the app to the foreground again.
  const requestInput = useEffectEvent(() => {
    if (record.usesBiometrics && !hasPromptedRef.current) void promptForBiometrics();
    else inputRef.current?.focus();
  });
  useEffect(() => {
    if (isInteractive && !isBlocked) requestInput();
  }, [isInteractive, isBlocked]);

  function describeError(): string | undefined {
    if (status === 'idle' || status === 'checking') return undefined;
    if (status !== 'wrongPassword') return t(`lock.errors.${status}`);
    const remainingCount = BACKOFF_FAILURE_COUNT - record.failureCount;
    return remainingCount > 0 ? t('lock.errors.triesLeft', { count: remainingCount }) : undefined;
  }

  return (
    <>
      <PasswordField
        isLabelHidden
        ref={inputRef}
        label={t('lock.password')}
        placeholder={t('lock.password')}
        enterKeyHint="go"
        readOnly={isBlocked}
        aria-disabled={isBlocked}
        value={password}
        error={describeError()}
        onChangeText={setPassword}
        onSubmitEditing={() => void submitPassword()}
        style={isBlocked && styles.blockedField}
      />
      {isBlocked && <BackoffBanner seconds={backoffSeconds} />}
      <Button
        label={t('lock.unlock')}
        disabled={!canSubmit}
        onPress={() => void submitPassword()}
        style={styles.unlockButton}
      />
      {record.usesBiometrics && !isBlocked && (
        <Button
          variant="secondary"
          icon={ScanFace}
          label={t('lock.biometrics.label')}
          onPress={() => void promptForBiometrics()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blockedField: { opacity: opacity.disabled },
  unlockButton: { marginTop: spacing.sm },
});
