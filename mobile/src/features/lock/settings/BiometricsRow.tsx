import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../device/ServicesContext';
import { useUpdateLockOptions } from './useUpdateLockOptions';

export function BiometricsRow({ isOn }: { isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { biometrics, systemSettings } = useServices();
  const updateOptions = useUpdateLockOptions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function enableBiometrics(): Promise<void> {
    if (!(await biometrics.isAvailable())) {
      setIsDialogOpen(true);
    } else if (await biometrics.verifyBiometrics(t('lock.biometrics.label'))) {
      await updateOptions({ usesBiometrics: true });
    }
  }

  return (
    <>
      <SwitchRow
        icon={ScanFace}
        label={t('lock.biometrics.label')}
        isOn={isOn}
        onChange={() => void (isOn ? updateOptions({ usesBiometrics: false }) : enableBiometrics())}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('lock.biometrics.unavailable.title')}
          message={t('lock.biometrics.unavailable.message')}
          confirmLabel={t('common.openSettings')}
          confirmVariant="primary"
          onConfirm={systemSettings.openAppSettings}
          onClosed={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
