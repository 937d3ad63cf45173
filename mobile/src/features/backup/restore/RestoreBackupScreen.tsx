import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { ScreenProps } from '../../../navigation/routes';
import { useRuntime } from '../../../startup/runtime';
import { useSettings } from '../../settings/SettingsContext';
import { BackupLayout } from '../components/BackupLayout';
import { ExplanationCard } from '../components/ExplanationCard';
import { FailureStep } from '../components/FailureStep';
import { ProgressStep } from '../components/ProgressStep';
import { scaleProgress } from '../operation';
import { useBackupOperation } from '../useBackupOperation';
import { recoverMissingFiles } from './recoverMissingFiles';
import { restoreBackup } from './restoreBackup';
import { ReviewStep } from './ReviewStep';
import { stageBackup, type StagedBackup } from './stageBackup';

export function RestoreBackupScreen({ navigation }: ScreenProps<'RestoreBackup'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services, toasts } = runtime;
  const { hasSeenWelcome } = useSettings();
  const staging = useBackupOperation<StagedBackup>();
  const restoration = useBackupOperation<StagedBackup>();

  function resetOperations(): void {
    restoration.resetOperation();
    staging.resetOperation();
  }

  async function chooseBackup(): Promise<void> {
    const file = await services.pickers.pickSingleFile().catch(() => {
      toasts.show({ message: t('backup.failure.unreadableFile') });
      return null;
    });
    if (!file) return;
    resetOperations();
    await staging.runOperation(async (options) => {
      const backup = await stageBackup(services, file.uri, scaleProgress(options, 0, 0.9));
      return recoverMissingFiles(runtime, backup, scaleProgress(options, 0.9, 1));
    });
    services.files.discardTemporaryFile(file.uri);
  }

  function startRestore(backup: StagedBackup): void {
    void restoration.runOperation(async (options) => {
      await runtime.editorSessions.saveAll();
      await restoreBackup(runtime, backup, options);
      // These also run after a Cancel that came too late to prevent the commit.
      toasts.show({ message: t('backup.restore.done') });
      if (!navigation.isFocused()) resetOperations();
      // From Welcome, the commit itself replaces the routes.
      else if (hasSeenWelcome) navigation.popTo('TabsHome');
      return backup;
    });
  }

  const isRestoring = restoration.state.status !== 'idle';
  const state = isRestoring ? restoration.state : staging.state;
  if (state.status === 'idle') {
    return (
      <BackupLayout
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        message={t('backup.restore.message')}
        actions={<Button label={t('backup.restore.choose')} onPress={() => void chooseBackup()} />}
      >
        <ExplanationCard
          items={[
            { icon: FileArchive, text: t('backup.restore.steps.choose') },
            { icon: ListChecks, text: t('backup.restore.steps.check') },
            { icon: ShieldCheck, text: t('backup.restore.steps.confirm') },
          ]}
        />
      </BackupLayout>
    );
  }
  if (state.status === 'failed') {
    return (
      <FailureStep
        title={t(isRestoring ? 'backup.restore.failed' : 'backup.restore.refused')}
        failure={state.failure}
        actions={<Button label={t('backup.restore.choose')} onPress={() => void chooseBackup()} />}
      />
    );
  }
  if (state.status === 'succeeded' && !isRestoring) {
    return <ReviewStep backup={state.result} onConfirm={() => startRestore(state.result)} />;
  }
  return (
    <ProgressStep
      icon={isRestoring ? ArchiveRestore : ListChecks}
      title={t(isRestoring ? 'backup.restore.inProgress' : 'backup.restore.checking')}
      percent={state.status === 'running' ? state.percent : 100}
      onCancel={resetOperations}
    />
  );
}
