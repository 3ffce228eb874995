import { deviceSettings } from './deviceSettings';

jest.mock('expo-localization/build/ExpoLocalization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-localization/build/ExpoLocalization');

function getRegion({ locale = {}, calendar = {} }) {
  nativeModule.getLocales.mockReturnValue([
    {
      languageTag: 'de-DE',
      languageCode: 'de',
      languageScriptCode: null,
      regionCode: 'DE',
      currencyCode: 'EUR',
      temperatureUnit: 'celsius',
      ...locale,
    },
  ]);
  nativeModule.getCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true, ...calendar },
  ]);
  return deviceSettings.getRegion();
}

it("reports the phone's region", () => {
  expect(getRegion({})).toEqual({
    locale: 'de-DE',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    currency: 'EUR',
    temperatureUnit: 'C',
  });
});

it.each([
  [{ languageTag: 'en-US', languageCode: 'en' }, 'en-DE'],
  [{ languageTag: 'de_DE@currency=EUR' }, 'de-DE'],
  [{ languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'TW' }, 'zh-Hant-TW'],
  [{ languageCode: 'es', regionCode: '419' }, 'es-419'],
  [{ regionCode: null }, 'de'],
  [{ regionCode: 'GLOBAL' }, 'en-US'],
  [{ languageCode: null }, 'en-US'],
])('maps %j to the locale %s', (locale, expectedLocale) => {
  expect(getRegion({ locale }).locale).toBe(expectedLocale);
});

it('uses US dollars when the region has no currency', () => {
  expect(getRegion({ locale: { currencyCode: null } }).currency).toBe('USD');
});

it.each([
  ['fahrenheit', 'F'],
  [null, 'C'],
])('maps the temperature unit %s to %s', (temperatureUnit, expectedUnit) => {
  expect(getRegion({ locale: { temperatureUnit } }).temperatureUnit).toBe(expectedUnit);
});

it.each([null, 'GMT+05:30'])("replaces the time zone %s with Intl's", (timeZone) => {
  expect(getRegion({ calendar: { timeZone } }).timeZone).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
});
