import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from '../device/localization';

export const localization: Localization = {
  getRegionalFormat() {
    // expo-localization numbers the weekdays from 1 (Sunday), date-fns from 0.
    const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1;
    return { languageTag: getLocales()[0].languageTag, firstWeekday: firstWeekday as Day };
  },
};
