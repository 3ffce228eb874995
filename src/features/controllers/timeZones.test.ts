import fc from 'fast-check';

import { findTimeZones, formatCity } from './timeZones';

describe('findTimeZones', () => {
  it.each([
    [' SÃO paulo ', 'America/Sao_Paulo'],
    ['europe/berlin', 'Europe/Berlin'],
    ['St. John’s', 'America/St_Johns'],
    ['Kiev', 'Europe/Kyiv'],
    ['port au prince', 'America/Port-au-Prince'],
  ])('finds "%s"', (query, expectedZone) => {
    expect(findTimeZones(query, [])).toEqual([expectedZone]);
  });

  it('lists firstZones once, before the others, even when the database lacks one', () => {
    const zones = findTimeZones('', ['US/Pacific', 'Africa/Accra', 'Africa/Accra']);

    expect(zones.slice(0, 4)).toEqual(['US/Pacific', 'Africa/Accra', 'Africa/Abidjan', 'America/Adak']);
  });

  it('finds every zone by its displayed city', () => {
    fc.assert(
      fc.property(fc.constantFrom(...findTimeZones('', [])), (zone) => {
        expect(findTimeZones(formatCity(zone), [])).toContain(zone);
      }),
    );
  });
});
