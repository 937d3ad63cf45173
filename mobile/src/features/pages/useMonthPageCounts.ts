import { useState } from 'react';
import type { PageCountsByDate } from '../calendar/DayCell';
import { getMonthRange, type LocalDate } from '../calendar/localDate';
import { useCountPagesByDateQuery } from './pagesApi';

interface MonthPageCounts {
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  pageCounts: PageCountsByDate | undefined;
}

/** The props that make a CalendarPicker mark the days on which a Tab has pages. */
export function useMonthPageCounts(tabId: string | null, initialMonth: LocalDate): MonthPageCounts {
  const [month, setMonth] = useState(initialMonth);
  const { data: pageCounts } = useCountPagesByDateQuery({ tabId, ...getMonthRange(month) });
  return { month, onMonthChange: setMonth, pageCounts };
}
