import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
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
  const moveToTrash = useMoveToTrash();
  const { data: pageCount } = useCountPagesInTabQuery(tab.id);
  const { data: taskCount } = useCountTasksInTabQuery(tab.id);
  if (pageCount === undefined || taskCount === undefined) return null;
  const contents = listTabContents({ pageCount, taskCount });
  const [first, second] = contents;
  return (
    <ConfirmDialog
      title={t('tabs.delete.title', { name: tab.name })}
      message={t('tabs.delete.message', {
        count: contents.length,
        first,
        second,
        days: TRASH_RETENTION_DAYS,
      })}
      confirmLabel={t('tabs.delete.confirm')}
      onConfirm={() => moveToTrash({ entity: 'tab', id: tab.id }, t('tabs.delete.done'))}
      onClosed={onClosed}
    />
  );
}
