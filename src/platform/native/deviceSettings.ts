import { getCalendars, getLocales, type Locale } from 'expo-localization';
import { IANAZone } from 'luxon';
import { Linking } from 'react-native';

import type { DeviceSettings } from '../device';

const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;
const DEFAULT_LOCALE = 'en-US';
const DEFAULT_CURRENCY = 'USD';

/** `languageTag` is not used: it omits the region setting, and on iOS it can be `en_US`, which Intl rejects. */
function buildLanguageTag({ languageCode, languageScriptCode, regionCode }: Locale): string {
  const tag = [languageCode, languageScriptCode, regionCode].filter(Boolean).join('-');
  return languageCode && LANGUAGE_TAG_PATTERN.test(tag) ? tag : DEFAULT_LOCALE;
}

/** A phone can report a name such as `GMT+05:30` that is not an IANA zone. */
function resolveTimeZone(timeZone: string | null): string {
  return timeZone && IANAZone.create(timeZone).isValid
    ? timeZone
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const deviceSettings: DeviceSettings = {
  getRegion() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      locale: buildLanguageTag(locale),
      timeZone: resolveTimeZone(calendar.timeZone),
      uses24HourClock: calendar.uses24hourClock ?? false,
      currency: locale.currencyCode ?? DEFAULT_CURRENCY,
      temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    };
  },

  openSystemSettings() {
    void Linking.openSettings();
  },
};
