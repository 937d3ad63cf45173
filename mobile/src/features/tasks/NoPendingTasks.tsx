import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabFormSheet } from '../tabs/TabFormSheet';
import { useTaskFilter } from './useTaskFilter';

export function NoPendingTasks({ onAddTask }: { onAddTask: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tabs, selectedTab } = useTaskFilter();
  const [isTabFormOpen, setIsTabFormOpen] = useState(false);
  const hasTabs = tabs.length > 0;
  const message = selectedTab
    ? t('tasks.empty.filteredMessage', { tab: selectedTab.name })
    : t(hasTabs ? 'tasks.empty.message' : 'tasks.empty.noTabsMessage');
  return (
    <EmptyState icon={CheckCheck} title={t('tasks.empty.title')} message={message}>
      {hasTabs ? (
        <Button icon={Plus} label={t('tasks.add')} onPress={onAddTask} />
      ) : (
        <Button icon={Plus} label={t('tabs.add')} onPress={() => setIsTabFormOpen(true)} />
      )}
      {isTabFormOpen && <TabFormSheet onClosed={() => setIsTabFormOpen(false)} />}
    </EmptyState>
  );
}
