import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SectionLabel } from '../components/SectionLabel';
import { Wordmark } from '../components/Wordmark';
import { useCalendar } from '../features/calendar/CalendarContext';
import { SyncStatusLine } from '../features/sync/SyncStatusLine';
import { useListTabsQuery } from '../features/tabs/tabsApi';
import { useCountOpenTasksQuery } from '../features/tasks/tasksApi';
import { TabAccent } from '../theme/TabAccent';
import { spacing } from '../theme/tokens';
import { DrawerRow } from './DrawerRow';
import type { DrawerRoutes, StackRoutes } from './routes';
import { useIsDrawerClosed } from './useIsDrawerClosed';

const SETTINGS_ROUTES: (keyof StackRoutes)[] = [
  'Settings',
  'Account',
  'ExportBackup',
  'RestoreBackup',
  'BackupCloud',
];

interface DrawerContentProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  activeName: string | undefined;
  activeTabId: string | undefined;
}

function findActiveDay(state: NavigationState): StackRoutes['Day'] | undefined {
  const route = findFocusedRoute(state);
  return route?.name === 'Day' ? (route.params as StackRoutes['Day']) : undefined;
}

export function DrawerMenu({ navigation, state }: DrawerContentComponentProps): ReactElement {
  const routeName = findFocusedRoute(state)?.name;
  return (
    <DrawerContent
      navigation={navigation}
      // The stack has no state of its own until the first navigation.
      activeName={routeName === 'Main' ? 'TabsHome' : routeName}
      activeTabId={findActiveDay(state)?.tabId}
    />
  );
}

/** Memoized, because each change of day changes the navigation state. */
const DrawerContent = memo(function DrawerContent({
  navigation,
  activeName,
  activeTabId,
}: DrawerContentProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const isClosed = useIsDrawerClosed();
  const { data: tabs = [] } = useListTabsQuery();
  const { data: taskCounts } = useCountOpenTasksQuery();

  function openScreen(target: DrawerRoutes['Main']): void {
    navigation.navigate('Main', { ...target, pop: true });
    navigation.closeDrawer();
  }

  return (
    <SafeAreaView
      role="navigation"
      aria-hidden={isClosed}
      edges={['top', 'bottom', 'left']}
      style={styles.menu}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <DrawerRow
          icon={Layers}
          label={t('tabs.title')}
          isActive={activeName === 'TabsHome'}
          onPress={() => openScreen({ screen: 'TabsHome' })}
        />
        <DrawerRow
          icon={ListTodo}
          label={t('tasks.title')}
          openTaskCount={taskCounts?.total}
          isActive={activeName === 'Tasks' || activeName === 'CompletedTasks'}
          onPress={() => openScreen({ screen: 'Tasks' })}
        />
        <DrawerRow
          icon={Search}
          label={t('search.title')}
          isActive={activeName === 'Search'}
          onPress={() => openScreen({ screen: 'Search' })}
        />
        <View style={styles.tabs}>
          <View style={styles.sectionLabel}>
            {tabs.length > 0 && <SectionLabel>{t('tabs.section')}</SectionLabel>}
          </View>
          {tabs.map(({ id, name, colour }) => (
            <TabAccent key={id} colour={colour}>
              <DrawerRow
                label={name}
                openTaskCount={taskCounts?.byTabId[id]}
                isActive={id === activeTabId}
                onPress={() =>
                  openScreen({
                    screen: 'Day',
                    params: {
                      tabId: id,
                      date: findActiveDay(navigation.getState())?.date ?? today,
                    },
                  })
                }
              />
            </TabAccent>
          ))}
        </View>
        <DrawerRow
          icon={Trash}
          label={t('trash.title')}
          isActive={activeName === 'Trash'}
          onPress={() => openScreen({ screen: 'Trash' })}
        />
        <DrawerRow
          icon={Settings}
          label={t('settings.title')}
          isActive={SETTINGS_ROUTES.some((name) => name === activeName)}
          onPress={() => openScreen({ screen: 'Settings' })}
        />
        <View style={styles.syncStatus}>
          <SyncStatusLine />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.md },
  wordmark: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  tabs: { flexGrow: 1, paddingBottom: spacing.xl },
  syncStatus: { paddingHorizontal: spacing.md + spacing.xxs, paddingTop: spacing.md },
  sectionLabel: { paddingHorizontal: spacing.sm },
});
