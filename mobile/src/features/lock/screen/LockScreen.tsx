import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { useServices } from '../../../device/ServicesContext';
import { useBackgroundListener } from '../../../device/useBackgroundListener';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { LockLayout } from './LockLayout';
import { LockWindow } from './LockWindow';
import { UnlockForm } from './UnlockForm';
import { WipeConfirmation } from './WipeConfirmation';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { lock } = useRuntime();
  const config = useObservable(lock.passwordStore.config);
  const isInForeground = useObservable(lock.isInForeground);
  const [isShown, setIsShown] = useState(false);
  const [isOwnerVerified, setIsOwnerVerified] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    systemUi.hideSplashScreen();
  }, [systemUi]);

  // The next person to open the app must not inherit the device authentication.
  useBackgroundListener(() => setIsOwnerVerified(false));

  return (
    <LockWindow label={t('lock.title')} onShow={() => setIsShown(true)}>
      {isOwnerVerified ? (
        <WipeConfirmation onCancel={() => setIsOwnerVerified(false)} />
      ) : (
        <LockLayout
          title={t('lock.title')}
          message={t(config.status === 'on' ? 'lock.message' : 'lock.unreadable')}
          footer={<ForgotPasswordButton onVerified={() => setIsOwnerVerified(true)} />}
        >
          {config.status === 'on' ? (
            <UnlockForm record={config.record} isInteractive={isShown && isInForeground} />
          ) : (
            <Button
              icon={RotateCw}
              label={t('common.retry')}
              onPress={() => void lock.passwordStore.loadConfig()}
            />
          )}
        </LockLayout>
      )}
    </LockWindow>
  );
}
