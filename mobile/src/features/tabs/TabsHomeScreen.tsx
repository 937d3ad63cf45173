import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Headline } from '../../components/Headline';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SortableList } from '../../components/SortableList';
import type { ScreenProps } from '../../navigation/routes';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { TabAccent } from '../../theme/TabAccent';
import { useCalendar } from '../calendar/CalendarContext';
import { SearchPill } from '../search/SearchPill';
import { FirstSyncCard } from '../sync/FirstSyncCard';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { useIsFirstSync } from '../sync/useIsFirstSync';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { PendingTasksCard } from '../tasks/PendingTasksCard';
import { DeleteTabDialog } from './DeleteTabDialog';
import { TabCard } from './TabCard';
import { TabFormSheet } from './TabFormSheet';
import { useListTabsQuery, useReorderTabMutation } from './tabsApi';
import type { Tab } from './tabsRepository';

type OpenSheet = { name: 'create' } | { name: 'menu' | 'edit' | 'delete'; tab: Tab };

export function TabsHomeScreen({ navigation }: ScreenProps<'TabsHome'>): ReactElement {
  const { t } = useTranslation();
  const isFirstSync = useIsFirstSync();
  const pullToRefresh = usePullToRefresh();
  const { today, formatDate } = useCalendar();
  const tabsQuery = useListTabsQuery();
  const [reorderTab] = useReorderTabMutation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const tabs = tabsQuery.data ?? [];
  const clearSheet = (): void => setOpenSheet(null);
  const openCreateForm = (): void => setOpenSheet({ name: 'create' });

  function listMenuActions(tab: Tab): SheetAction[] {
    const index = tabs.findIndex(({ id }) => id === tab.id);
    const moveTab = (step: number): unknown => reorderTab({ id: tab.id, toIndex: index + step });
    return [
      { icon: Pencil, label: t('tabs.edit'), onPress: () => setOpenSheet({ name: 'edit', tab }) },
      {
        icon: ArrowUp,
        label: t('common.moveUp'),
        isHidden: index === 0,
        onPress: () => moveTab(-1),
      },
      {
        icon: ArrowDown,
        label: t('common.moveDown'),
        isHidden: index === tabs.length - 1,
        onPress: () => moveTab(1),
      },
      {
        icon: Trash,
        label: t('tabs.delete.action'),
        isDestructive: true,
        onPress: () => setOpenSheet({ name: 'delete', tab }),
      },
    ];
  }

  const emptyState = (
    <EmptyState title={t('tabs.empty.title')} message={t('tabs.empty.message')}>
      <Button icon={Plus} label={t('tabs.add')} onPress={openCreateForm} />
    </EmptyState>
  );
  return (
    <Screen>
      <TopLevelHeader>
        <SearchPill />
        <SyncStatusButton />
      </TopLevelHeader>
      <SortableList
        items={tabs}
        header={
          <>
            <Headline caption={formatDate(today, 'long')} title={t('tabs.title')} />
            {isFirstSync && <FirstSyncCard />}
          </>
        }
        footer={tabs.length > 0 ? <PendingTasksCard /> : null}
        emptyState={
          tabsQuery.data && isFirstSync === false ? emptyState : <QueryFallback query={tabsQuery} />
        }
        pullToRefresh={pullToRefresh}
        onReorder={reorderTab}
        renderItem={(tab, dragProps) => (
          <TabAccent colour={tab.colour}>
            <TabCard
              tab={tab}
              dragProps={dragProps}
              onOpen={() => navigation.navigate('Day', { tabId: tab.id, date: today })}
              onOpenMenu={() => setOpenSheet({ name: 'menu', tab })}
            />
          </TabAccent>
        )}
      />
      {(tabs.length > 0 || isFirstSync) && (
        <FloatingButton
          label={t('tabs.tab')}
          accessibilityLabel={t('tabs.add')}
          onPress={openCreateForm}
        />
      )}
      {openSheet?.name === 'create' && <TabFormSheet onClosed={clearSheet} />}
      {openSheet?.name === 'edit' && <TabFormSheet tab={openSheet.tab} onClosed={clearSheet} />}
      {openSheet?.name === 'delete' && (
        <DeleteTabDialog tab={openSheet.tab} onClosed={clearSheet} />
      )}
      {openSheet?.name === 'menu' && (
        <ActionSheet
          title={openSheet.tab.name}
          actions={listMenuActions(openSheet.tab)}
          onClosed={clearSheet}
        />
      )}
    </Screen>
  );
}
