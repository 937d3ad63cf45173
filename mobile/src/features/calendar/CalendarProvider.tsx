import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../device/ServicesContext';
import { CalendarContext } from './CalendarContext';
import { createDateFormatter } from './dateFormatter';
import { toLocalDate } from './localDate';
import { createTimeFormatter } from './timeFormatter';
import { useCurrentMinute } from './useCurrentMinute';

export function CalendarProvider({ children }: PropsWithChildren): ReactElement {
  const { lifecycle, localization } = useServices();
  const today = toLocalDate(useCurrentMinute());
  const [{ languageTag, firstWeekday, uses24HourClock }, setRegionalFormat] = useState(
    localization.getRegionalFormat,
  );

  // Android changes the region without restarting the app.
  useEffect(
    () => lifecycle.subscribe(() => setRegionalFormat(localization.getRegionalFormat())),
    [lifecycle, localization],
  );

  const calendar = useMemo(
    () => ({
      today,
      languageTag,
      firstWeekday,
      uses24HourClock,
      formatTime: createTimeFormatter({ languageTag, uses24HourClock }),
      ...createDateFormatter(languageTag, today),
    }),
    [today, languageTag, firstWeekday, uses24HourClock],
  );
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}
