import type { Localization, RegionalFormat } from '@daybinder/mobile/src/device/localization';

export const localization: Localization = {
  getRegionalFormat() {
    const locale: object = new Intl.Locale(navigator.language);
    // Intl numbers the weekdays from 1 (Monday) to 7 (Sunday).
    const { firstDay } = (locale as { getWeekInfo: () => { firstDay: number } }).getWeekInfo();
    const hourFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
    return {
      languageTag: navigator.language,
      firstWeekday: (firstDay % 7) as RegionalFormat['firstWeekday'],
      uses24HourClock: !hourFormat.resolvedOptions().hour12,
    };
  },
};
