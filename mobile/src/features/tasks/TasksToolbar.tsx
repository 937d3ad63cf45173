import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';
import { TopLevelHeader } from '../../navigation/TopLevelHeader';
import { useRuntime } from '../../startup/runtime';
import { useCalendar } from '../calendar/CalendarContext';
import { useSendMail } from '../mail/useSendMail';
import { useUpdateSettingsMutation } from '../settings/settingsApi';
import { useSettings } from '../settings/SettingsContext';
import type { TaskSummary } from './taskListRepository';
import { buildTaskMail } from './taskMail';
import { TASK_SORTS } from './taskOrder';
import { useLazyListTasksByIdsQuery } from './tasksApi';
import { useTaskFilter } from './useTaskFilter';

const SORT_ICONS = { due: Calendar, priority: Flag, manual: GripVertical };

export function TasksToolbar({ visibleTasks }: { visibleTasks: TaskSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const calendar = useCalendar();
  const sendMail = useSendMail();
  const { toasts } = useRuntime();
  const { taskSort } = useSettings();
  const { selectedTab } = useTaskFilter();
  const [updateSettings] = useUpdateSettingsMutation();
  const [listTasksByIds] = useLazyListTasksByIdsQuery();
  const [openSheet, setOpenSheet] = useState<'sort' | 'menu' | null>(null);
  const clearSheet = (): void => setOpenSheet(null);
  const sortName = t(`tasks.sort.${taskSort}`);

  async function mailVisibleTasks(): Promise<void> {
    const result = await listTasksByIds(visibleTasks.map(({ id }) => id));
    const subject = selectedTab
      ? t('tasks.mail.tabSubject', { tab: selectedTab.name })
      : t('tasks.title');
    if (result.isSuccess) await sendMail(buildTaskMail(subject, result.data, calendar));
    else toasts.show({ message: t('common.loadFailed.title') });
  }

  const sortActions = TASK_SORTS.map((sort) => ({
    icon: SORT_ICONS[sort],
    label: t(`tasks.sort.${sort}`),
    isSelected: sort === taskSort,
    onPress: () => updateSettings({ taskSort: sort }),
  }));
  const menuActions: SheetAction[] = [
    {
      icon: CircleCheck,
      label: t('tasks.completed.open'),
      onPress: () => navigation.navigate('CompletedTasks'),
    },
    {
      icon: Mail,
      label: t('tasks.mail.shareList'),
      isHidden: visibleTasks.length === 0,
      onPress: mailVisibleTasks,
    },
  ];
  return (
    <TopLevelHeader>
      <Chip
        label={sortName}
        aria-label={t('tasks.sort.label', { sort: sortName })}
        leading={<Icon icon={ArrowUpDown} size="small" />}
        onPress={() => setOpenSheet('sort')}
        style={styles.sortChip}
      />
      <IconButton
        isOutlined
        icon={Ellipsis}
        label={t('tasks.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'sort' && (
        <ActionSheet title={t('tasks.sort.title')} actions={sortActions} onClosed={clearSheet} />
      )}
      {openSheet === 'menu' && (
        <ActionSheet title={t('tasks.title')} actions={menuActions} onClosed={clearSheet} />
      )}
    </TopLevelHeader>
  );
}

const styles = StyleSheet.create({ sortChip: { flexShrink: 1, marginLeft: 'auto' } });
