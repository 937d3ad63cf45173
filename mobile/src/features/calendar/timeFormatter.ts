import type { RegionalFormat } from '../../device/localization';

/** Returns the hour and minute of `instant` in the device's time zone: "16:00" or "4:00 PM". */
export type TimeFormatter = (instant: Date) => string;

export function createTimeFormatter({
  languageTag,
  uses24HourClock,
}: Pick<RegionalFormat, 'languageTag' | 'uses24HourClock'>): TimeFormatter {
  // A format keeps the time zone in which it was constructed, so it is given local fields as UTC.
  const format = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  return (instant) => format.format(Date.UTC(2000, 0, 1, instant.getHours(), instant.getMinutes()));
}
