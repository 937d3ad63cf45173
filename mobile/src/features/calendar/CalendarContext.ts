import type { RegionalFormat } from '../../device/localization';
import { createRequiredContext } from '../../lib/createRequiredContext';
import type { DateFormatter } from './dateFormatter';
import type { LocalDate } from './localDate';
import type { TimeFormatter } from './timeFormatter';

export interface Calendar extends DateFormatter, RegionalFormat {
  today: LocalDate;
  formatTime: TimeFormatter;
}

export const [CalendarContext, useCalendar] = createRequiredContext<Calendar>('CalendarContext');
