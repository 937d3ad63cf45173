import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, View, type SectionListRenderItemInfo } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useListContentStyle } from '../../components/useListContentStyle';
import { TabAccent } from '../../theme/TabAccent';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { toLocalDate } from '../calendar/localDate';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import type { Tab } from '../tabs/tabsRepository';
import { TaskListItem } from './TaskListItem';
import type { TaskSummary } from './taskListRepository';
import { buildTaskSections, type TaskGrouping, type TaskSection } from './taskSections';

/** The rendered range, in viewport heights. */
export const TASK_LIST_WINDOW_SIZE = 5;

export interface TaskListProps {
  /** Undefined while loading. */
  tasks: TaskSummary[] | undefined;
  tabs: Tab[];
  header: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list that draws each section as one card. */
export function TaskSectionList({
  tasks,
  tabs,
  grouping,
  header,
  emptyState,
}: TaskListProps & { grouping: TaskGrouping }): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const now = useCurrentMinute();
  const sections = useMemo(
    () => buildTaskSections(tasks ?? [], grouping, now),
    [tasks, grouping, now],
  );

  function renderTask({
    item: task,
    index,
    section,
  }: SectionListRenderItemInfo<TaskSummary, TaskSection>): ReactElement {
    const tab = tabs.find(({ id }) => id === task.tabId);
    const hasNext = index < section.data.length - 1;
    return (
      <TabAccent colour={tab?.colour}>
        <Card style={[index > 0 && styles.joinedTop, hasNext && styles.joinedBottom]}>
          <TaskListItem
            task={task}
            now={now}
            tabName={tab?.name}
            impliedDate={section.key === 'today' ? toLocalDate(now) : undefined}
            isPriorityImplied={grouping === 'priority'}
            isOverdueImplied={section.key === 'overdue'}
          />
          {hasNext && <View style={styles.divider} />}
        </Card>
      </TabAccent>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={renderTask}
      renderSectionHeader={({ section: { key } }) => (
        <SectionLabel color={key === 'overdue' ? 'danger' : 'secondary'}>
          {t(`tasks.sections.${key}`)}
        </SectionLabel>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={TASK_LIST_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
