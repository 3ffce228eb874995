import {
  listEventKinds,
  recordDay,
  REPORT_BASIS,
  REPORT_DAY,
  toEpochMs,
  type Deviation,
} from '../../../test/support/reportFixtures';
import { createReport } from './report';

function findKinds(deviations: Deviation[], unit = 'µmol/m²/s', basis = REPORT_BASIS) {
  return listEventKinds(createReport([recordDay('Light', deviations, { unit })], REPORT_DAY, basis));
}

describe('light events', () => {
  it('reports two minutes of light in the dark period', () => {
    expect(findKinds([['02:00', '02:02', 20]])).toEqual(['lightLeak']);
  });

  it('reports darkness in the light period', () => {
    expect(findKinds([['10:00', '10:30', 0]])).toEqual(['darkness']);
  });

  it('allows lamps to switch slightly early or late', () => {
    expect(
      findKinds([
        ['05:56', '06:00', 400],
        ['18:00', '18:10', 400],
      ]),
    ).toEqual([]);
  });

  it.each([
    ['PPFD', 1, []],
    ['lux', 30, []],
    ['Lux', 200, ['lightLeak']],
    ['lx', 200, ['lightLeak']],
    ['klx', 0.2, ['lightLeak']],
    ['%', 200, []],
  ])('judges a night reading in %s of %d as %j', (unit, value, expectedKinds) => {
    expect(findKinds([['02:00', '03:00', value]], unit)).toEqual(expectedKinds);
  });

  it('does not judge the light from before a change of schedule', () => {
    const basis = { ...REPORT_BASIS, targetsChangedAtMs: toEpochMs('12:00') };

    expect(findKinds([['00:00', '06:00', 400]], 'PPFD', basis)).toEqual([]);
  });
});
