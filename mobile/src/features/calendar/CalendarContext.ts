import type { RegionalFormat } from '../../device/localization';
import { createRequiredContext } from '../../lib/createRequiredContext';
import type { DateFormatter } from './dateFormatter';
import type { LocalDate } from './localDate';

export interface Calendar extends DateFormatter, RegionalFormat {
  today: LocalDate;
}

export const [CalendarContext, useCalendar] = createRequiredContext<Calendar>('CalendarContext');
