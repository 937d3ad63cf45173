import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../device/ServicesContext';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';

export function MicrophoneAccessDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { recorder } = useRuntime();
  if (useObservable(recorder.notice) !== 'permissionDenied') return null;
  return (
    <ConfirmDialog
      title={t('audio.permissionDenied.title')}
      message={t('audio.permissionDenied.message')}
      confirmLabel={t('common.openSettings')}
      confirmVariant="primary"
      onConfirm={systemSettings.openAppSettings}
      onClosed={() => recorder.dismissNotice('permissionDenied')}
    />
  );
}
