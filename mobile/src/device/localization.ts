import type { Day } from 'date-fns';

export interface RegionalFormat {
  /** BCP 47 tag for date and number formats. */
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: Day;
  uses24HourClock: boolean;
}

export interface Localization {
  getRegionalFormat: () => RegionalFormat;
}
