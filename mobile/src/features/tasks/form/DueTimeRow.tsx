import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/ValueRow';
import { useServices } from '../../../device/ServicesContext';
import { useCalendar } from '../../calendar/CalendarContext';
import { copyTimeToDate, getDueDate, type Due } from '../dueDate';

interface DueTimeRowProps {
  due: Due;
  onChange: (due: Due) => void;
}

export function DueTimeRow({ due, onChange }: DueTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatTime, uses24HourClock } = useCalendar();
  const label = t('tasks.form.time');
  const value = new Date(due.dueAt);
  const picker = (
    <TimePicker
      label={label}
      value={value}
      formattedValue={formatTime(value)}
      uses24HourClock={uses24HourClock}
      onChange={(time) => onChange(copyTimeToDate(time, getDueDate(due)))}
    />
  );
  return <ValueRow icon={Clock} label={label} value={picker} />;
}
