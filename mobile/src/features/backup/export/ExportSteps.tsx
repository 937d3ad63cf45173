import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FailureStep } from '../components/FailureStep';
import { ProgressStep } from '../components/ProgressStep';
import { ShareStep } from './ShareStep';
import type { BackupExport } from './useBackupExport';

interface ExportStepsProps {
  backupExport: BackupExport;
  /** The user has pressed Done after sharing. */
  onDone: () => void;
  /** What the screen shows until the export starts. */
  children: ReactElement;
}

export function ExportSteps({ backupExport, onDone, children }: ExportStepsProps): ReactElement {
  const { t } = useTranslation();
  const { state, startExport, resetExport } = backupExport;
  switch (state.status) {
    case 'idle':
      return children;
    case 'running':
      return (
        <ProgressStep
          icon={Archive}
          title={t('backup.export.inProgress')}
          percent={state.percent}
          onCancel={resetExport}
        />
      );
    case 'failed':
      return (
        <FailureStep
          title={t('backup.export.failed')}
          failure={state.failure}
          actions={<Button label={t('common.retry')} onPress={startExport} />}
        />
      );
    case 'succeeded':
      return <ShareStep backup={state.result} onDone={onDone} />;
  }
}
