import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from '../device/localization';

export const localization: Localization = {
  getRegionalFormat() {
    const [calendar] = getCalendars();
    // expo-localization numbers the weekdays from 1 (Sunday), date-fns from 0.
    const firstWeekday = (calendar.firstWeekday ?? 1) - 1;
    return {
      languageTag: getLocales()[0].languageTag,
      firstWeekday: firstWeekday as Day,
      uses24HourClock: calendar.uses24hourClock ?? true,
    };
  },
};
