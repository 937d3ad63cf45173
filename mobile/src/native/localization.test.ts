import { localization } from './localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

test('maps Monday to weekday 1', () => {
  expect(localization.getRegionalFormat()).toEqual({ languageTag: 'de-DE', firstWeekday: 1 });
});
