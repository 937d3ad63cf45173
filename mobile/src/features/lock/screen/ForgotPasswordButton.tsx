import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useServices } from '../../../device/ServicesContext';

export function ForgotPasswordButton({ onVerified }: { onVerified: () => void }): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function verifyOwner(): Promise<void> {
    if (await biometrics.verifyDeviceOwner(t('lock.forgot.prompt'))) onVerified();
    else setHasFailed(true);
  }

  return (
    <>
      {hasFailed && <Banner color="accent" message={t('lock.forgot.unverified')} />}
      <Button variant="link" label={t('lock.forgot.action')} onPress={() => void verifyOwner()} />
    </>
  );
}
