import { localization } from './localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: false }],
}));

test('maps Monday to weekday 1', () => {
  expect(localization.getRegionalFormat()).toMatchObject({ languageTag: 'de-DE', firstWeekday: 1 });
});

test('follows the clock format of the device', () => {
  expect(localization.getRegionalFormat().uses24HourClock).toBe(false);
});
