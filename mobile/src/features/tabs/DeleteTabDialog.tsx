import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../startup/runtime';
import { useRecordingPage } from '../audio/useRecordingSession';
import { useCountPagesInTabQuery } from '../pages/pagesApi';
import { useCountTasksInTabQuery } from '../tasks/tasksApi';
import { TRASH_RETENTION_DAYS } from '../trash/retention';
import { useMoveToTrash } from '../trash/useMoveToTrash';
import { listTabContents } from './tabContents';
import type { Tab } from './tabsRepository';

interface DeleteTabDialogProps {
  tab: Tab;
  onClosed: () => void;
}

export function DeleteTabDialog({ tab, onClosed }: DeleteTabDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const moveToTrash = useMoveToTrash();
  const isRecordingInTab = useRecordingPage()?.tabId === tab.id;
  const { data: pageCount } = useCountPagesInTabQuery(tab.id);
  const { data: taskCount } = useCountTasksInTabQuery(tab.id);
  if (pageCount === undefined || taskCount === undefined) return null;
  const contents = listTabContents({ pageCount, taskCount });
  const [first, second] = contents;
  const message = t('tabs.delete.message', {
    count: contents.length,
    first,
    second,
    days: TRASH_RETENTION_DAYS,
  });

  async function deleteTab(): Promise<void> {
    if (isRecordingInTab) await recorder.stopRecording();
    await moveToTrash({ entity: 'tab', id: tab.id }, t('tabs.delete.done'));
  }

  return (
    <ConfirmDialog
      title={t('tabs.delete.title', { name: tab.name })}
      message={isRecordingInTab ? `${message} ${t('audio.deleteTabWarning')}` : message}
      confirmLabel={t('tabs.delete.confirm')}
      onConfirm={deleteTab}
      onClosed={onClosed}
    />
  );
}
