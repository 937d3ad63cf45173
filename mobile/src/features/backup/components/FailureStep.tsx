import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../i18n/i18n';
import { formatFileSize } from '../../attachments/formatFileSize';
import type { BackupFailure } from '../BackupError';
import { BackupLayout } from './BackupLayout';
import { ExplanationCard } from './ExplanationCard';

interface FailureStepProps {
  title: string;
  failure: BackupFailure;
  actions: ReactNode;
}

function describeFailure(failure: BackupFailure): string {
  switch (failure.reason) {
    case 'insufficientStorage':
      return i18n.t('backup.failure.insufficientStorage', {
        size: formatFileSize(failure.requiredBytes - failure.freeBytes),
      });
    case 'changedFile':
      return i18n.t('backup.failure.changedFile', failure);
    default:
      return i18n.t(`backup.failure.${failure.reason}`);
  }
}

export function FailureStep({ title, failure, actions }: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BackupLayout
      icon={TriangleAlert}
      title={title}
      message={describeFailure(failure)}
      actions={actions}
    >
      <ExplanationCard items={[{ icon: ShieldCheck, text: t('backup.failure.unchanged') }]} />
    </BackupLayout>
  );
}
