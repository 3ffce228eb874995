import { IANAZone } from 'luxon';

/** Hermes uses the phone's time zone database, which may know a renamed zone by only one of its names. */
const RENAMED_ZONES: [currentName: string, formerName: string][] = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

/** Returns every name of `timeZone`, the current one first. */
export function getZoneNames(timeZone: string): [string, ...string[]] {
  return RENAMED_ZONES.find((names) => names.includes(timeZone)) ?? [timeZone];
}

/** Returns a name of `timeZone` that Intl accepts. Formatting with any other name throws. */
export function findSupportedZoneName(timeZone: string): string | undefined {
  return [timeZone, ...getZoneNames(timeZone)].find((name) => IANAZone.create(name).isValid);
}
