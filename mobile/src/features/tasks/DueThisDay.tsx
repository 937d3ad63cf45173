import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useStackNavigation } from '../../navigation/routes';
import { useCalendar } from '../calendar/CalendarContext';
import { useCurrentMinute } from '../calendar/useCurrentMinute';
import type { PageLocation } from '../pages/pagesRepository';
import { useUpdateSettingsMutation } from '../settings/settingsApi';
import { TaskListItem } from './TaskListItem';
import { useListTasksDueOnQuery } from './tasksApi';

/** The section is a list's footer, which is not virtualized. */
const MAX_VISIBLE_TASKS = 20;

/** The open tasks of a Tab that are due on a date. Today also shows the overdue ones. */
export function DueThisDay({ location }: { location: PageLocation }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { today } = useCalendar();
  const now = useCurrentMinute();
  const [updateSettings] = useUpdateSettingsMutation();
  const { tabId, date } = location;
  const { currentData: tasks = [] } = useListTasksDueOnQuery({
    tabId,
    date,
    includesEarlierDates: date === today,
  });

  async function openTasksOfTab(): Promise<void> {
    await updateSettings({ taskFilterTabId: tabId });
    navigation.navigate('Tasks');
  }

  if (tasks.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('tasks.dueThisDay')}</SectionLabel>
      <RowGroup>
        {tasks.slice(0, MAX_VISIBLE_TASKS).map((task) => (
          <TaskListItem key={task.id} task={task} now={now} impliedDate={date} />
        ))}
        {tasks.length > MAX_VISIBLE_TASKS && (
          <ListRow
            color="accent"
            label={t('tasks.showMore', { count: tasks.length - MAX_VISIBLE_TASKS })}
            onPress={() => void openTasksOfTab()}
          />
        )}
      </RowGroup>
    </>
  );
}
