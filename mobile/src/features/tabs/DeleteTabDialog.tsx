import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useCountPagesInTabQuery } from '../pages/pagesApi';
import { TRASH_RETENTION_DAYS } from '../trash/retention';
import { useMoveToTrash } from '../trash/useMoveToTrash';
import type { Tab } from './tabsRepository';

interface DeleteTabDialogProps {
  tab: Tab;
  onClosed: () => void;
}

export function DeleteTabDialog({ tab, onClosed }: DeleteTabDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const moveToTrash = useMoveToTrash();
  const { data: pageCount } = useCountPagesInTabQuery(tab.id);
  if (pageCount === undefined) return null;
  return (
    <ConfirmDialog
      title={t('tabs.delete.title', { name: tab.name })}
      message={t('tabs.delete.message', { count: pageCount, days: TRASH_RETENTION_DAYS })}
      confirmLabel={t('tabs.delete.confirm')}
      onConfirm={() => moveToTrash({ entity: 'tab', id: tab.id }, t('tabs.delete.done'))}
      onClosed={onClosed}
    />
  );
}
