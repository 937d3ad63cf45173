import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useCountOpenTasksQuery } from './tasksApi';

export function OpenTaskBadge({ tabId }: { tabId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useCountOpenTasksQuery().data?.byTabId[tabId];
  if (count === undefined) return null;
  return (
    <Badge icon={CircleCheck} label={String(count)} aria-label={t('tasks.openCount', { count })} />
  );
}
