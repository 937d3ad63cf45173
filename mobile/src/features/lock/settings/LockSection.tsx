import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { BiometricsRow } from './BiometricsRow';
import { PasswordRow } from './PasswordRow';
import { TimeoutRow } from './TimeoutRow';

export function LockSection(): ReactElement {
  const { t } = useTranslation();
  const config = useObservable(useRuntime().lock.passwordStore.config);
  const hasPassword = config.status === 'on';
  return (
    <>
      <SectionLabel>{t('lock.section')}</SectionLabel>
      <RowGroup>
        <PasswordRow hasPassword={hasPassword} />
        {hasPassword && <TimeoutRow timeoutSec={config.record.timeoutSec} />}
        {hasPassword && <BiometricsRow isOn={config.record.usesBiometrics} />}
      </RowGroup>
    </>
  );
}
