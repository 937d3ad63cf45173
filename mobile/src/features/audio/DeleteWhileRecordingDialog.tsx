import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../startup/runtime';

interface DeleteWhileRecordingDialogProps {
  /** Called once the recording is on the page, so that Undo brings it back too. */
  onDeletePage: () => unknown;
  onClosed: () => void;
}

export function DeleteWhileRecordingDialog({
  onDeletePage,
  onClosed,
}: DeleteWhileRecordingDialogProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  return (
    <ConfirmDialog
      title={t('audio.deletePage.title')}
      message={t('audio.deletePage.message')}
      confirmLabel={t('audio.deletePage.confirm')}
      onConfirm={() => recorder.stopRecording().then(onDeletePage)}
      onClosed={onClosed}
    />
  );
}
