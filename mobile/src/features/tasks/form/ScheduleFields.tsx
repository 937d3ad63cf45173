import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServices } from '../../../device/ServicesContext';
import { useRuntime } from '../../../startup/runtime';
import { spacing } from '../../../theme/tokens';
import { useCalendar } from '../../calendar/CalendarContext';
import type { LocalDate } from '../../calendar/localDate';
import { ExactAlarmBanner } from '../../reminders/ExactAlarmBanner';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { describeDueDate, describeRecurrence } from '../describeTask';
import {
  createAllDayDue,
  getDueDate,
  hasDue,
  moveDueToDate,
  NO_DUE,
  suggestTimedDue,
} from '../dueDate';
import { NO_RECURRENCE } from '../recurrence';
import { DueDateSheet } from './DueDateSheet';
import { DueTimeRow } from './DueTimeRow';
import { NextOccurrence } from './NextOccurrence';
import { RepeatSheet } from './RepeatSheet';
import { useFormSheet } from './useFormSheet';
import type { TaskFieldsProps } from './useTaskDraft';

/** The due date, and the time and recurrence that depend on it. */
export function ScheduleFields({ fields, onChange }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { reminders } = useRuntime();
  const calendar = useCalendar();
  const [openSheet, setOpenSheet] = useFormSheet<'date' | 'repeat'>();
  const clearSheet = (): void => setOpenSheet(null);
  const dueDate = hasDue(fields) ? getDueDate(fields) : null;

  function selectDate(date: LocalDate | null): void {
    onChange(date === null ? { ...NO_DUE, ...NO_RECURRENCE } : moveDueToDate(fields, date));
    if (date !== null) void reminders.requestPermission();
  }

  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          icon={Calendar}
          label={t('tasks.due.title')}
          value={dueDate === null ? t('tasks.due.none') : describeDueDate(dueDate, calendar)}
          onPress={() => setOpenSheet('date')}
        />
        {dueDate !== null && (
          <SwitchRow
            icon={Sun}
            label={t('tasks.allDay')}
            isOn={fields.allDay === 1}
            onChange={(isAllDay) =>
              onChange(
                isAllDay ? createAllDayDue(dueDate) : suggestTimedDue(dueDate, clock.getNow()),
              )
            }
          />
        )}
        {hasDue(fields) && fields.allDay === 0 && <DueTimeRow due={fields} onChange={onChange} />}
        {dueDate !== null && (
          <ListRow
            icon={Repeat}
            label={t('tasks.repeat.title')}
            value={describeRecurrence(fields)}
            onPress={() => setOpenSheet('repeat')}
          />
        )}
      </RowGroup>
      <NextOccurrence task={fields} />
      {dueDate !== null && <ReminderPermissionBanner />}
      {dueDate !== null && <ExactAlarmBanner />}
      {openSheet === 'date' && (
        <DueDateSheet selectedDate={dueDate} onSelect={selectDate} onClosed={clearSheet} />
      )}
      {openSheet === 'repeat' && (
        <RepeatSheet fields={fields} onChange={onChange} onClosed={clearSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
