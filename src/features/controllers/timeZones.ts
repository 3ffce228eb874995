import { matchesSearch } from '../../domain/searchText';
import { getZoneNames } from '../../domain/timeZone';
// The zones of zone.tab in the IANA time zone database 2025b. Hermes lacks Intl.supportedValuesOf.
import citiesByRegion from './timeZoneNames.json';

export function getCurrentZoneName(timeZone: string): string {
  return getZoneNames(timeZone)[0];
}

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function formatCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "America, Argentina" for America/Argentina/Buenos_Aires, and an empty string for UTC. */
export function formatRegion(timeZone: string): string {
  return timeZone.split('/').slice(0, -1).join(', ').replaceAll('_', ' ');
}

const TIME_ZONES = Object.entries(citiesByRegion)
  .flatMap(([region, cities]) => cities.map((city) => `${region}/${city}`))
  .concat('UTC');

/** Returns the zones that match `query` by any of their names: `firstZones`, then the others by city. */
export function findTimeZones(query: string, firstZones: string[]): string[] {
  const matchesQuery = (zone: string): boolean =>
    getZoneNames(zone).some((name) => matchesSearch(name, query));
  const otherZones = TIME_ZONES.filter(matchesQuery).sort((first, second) =>
    formatCity(first) < formatCity(second) ? -1 : 1,
  );
  return [...new Set([...firstZones.filter(matchesQuery), ...otherZones])];
}
