import fc from 'fast-check';

import {
  listEventKinds,
  recordDay,
  REPORT_BASIS,
  REPORT_DAY,
  toEpochMs,
  type Deviation,
} from '../../../test/support/reportFixtures';
import { toTimeOfDay } from '../timeWindow';
import { createReport } from './report';

function findTemperatureEvents(deviations: Deviation[]) {
  const { groups } = createReport([recordDay('Temperature', deviations)], REPORT_DAY, REPORT_BASIS);
  return groups.flatMap(({ events }) => events);
}

describe('excursions', () => {
  it('reports the start, end and peak', () => {
    const events = findTemperatureEvents([
      ['12:10', '12:11', 31],
      ['12:00', '12:30', 29],
    ]);

    expect(events).toMatchObject([
      {
        kind: 'tooWarm',
        startMs: toEpochMs('12:00'),
        endMs: toEpochMs('12:30'),
        peak: { timeMs: toEpochMs('12:10'), value: 31 },
      },
    ]);
  });

  it.each([
    ['12:09', 0],
    ['12:10', 1],
  ])('counts an excursion from 12:00 to %s as %i events', (end, eventCount) => {
    expect(findTemperatureEvents([['12:00', end, 30]])).toHaveLength(eventCount);
  });

  it('counts the limit itself as in range', () => {
    expect(findTemperatureEvents([['12:00', '14:00', 27]])).toEqual([]);
  });

  it.each([
    ['12:50', 1],
    ['12:51', 2],
  ])('counts a return from 12:30 to %s as %i events', (restart, eventCount) => {
    expect(
      findTemperatureEvents([
        ['12:00', '12:30', 30],
        [restart, '13:30', 30],
      ]),
    ).toHaveLength(eventCount);
  });

  it('does not count a brief return toward the 10 min', () => {
    expect(
      findTemperatureEvents([
        ['12:00', '12:01', 30],
        ['12:15', '12:16', 30],
      ]),
    ).toEqual([]);
  });

  it('ignores the ramps after the lights switch', () => {
    expect(
      findTemperatureEvents([
        ['06:00', '06:40', 21],
        ['18:00', '18:40', 24],
      ]),
    ).toEqual([]);
  });

  it('ignores a ramp that began before the report', () => {
    const range = { ...REPORT_DAY, startMs: toEpochMs('18:10') };

    const report = createReport([recordDay('Temperature', [['18:00', '18:40', 24]])], range, REPORT_BASIS);

    expect(report.groups).toEqual([]);
  });

  it('reports a spike during a ramp', () => {
    expect(findTemperatureEvents([['06:10', '06:30', 33]])).toMatchObject([{ kind: 'tooWarm' }]);
  });

  it('reports a tent that never cools down, from the end of the ramp', () => {
    expect(findTemperatureEvents([['18:00', '21:00', 24]])).toMatchObject([{ startMs: toEpochMs('18:45') }]);
  });

  it('keeps one event across a light switch', () => {
    expect(
      findTemperatureEvents([
        ['16:00', '18:00', 29],
        ['18:00', '21:00', 24],
      ]),
    ).toHaveLength(1);
  });

  it('marks an event that includes the newest sample as ongoing', () => {
    expect(findTemperatureEvents([['23:00', '24:00', 12]])).toMatchObject([
      { kind: 'tooCold', isOngoing: true },
    ]);
  });

  it('does not mark an event as ongoing when the readings stop', () => {
    const events = findTemperatureEvents([
      ['21:00', '22:00', 12],
      ['22:00', '24:00', null],
    ]);

    expect(events.filter(({ isOngoing }) => isOngoing)).toEqual([]);
  });

  it('ignores sensor faults', () => {
    const recordings = [recordDay('Temperature', [['12:00', '13:00', 85]]), recordDay('Humidity')];

    expect(createReport(recordings, REPORT_DAY, REPORT_BASIS).groups).toEqual([]);
  });

  it('ignores CO₂ at night', () => {
    expect(
      createReport([recordDay('CO2', [['01:00', '04:00', 1900]])], REPORT_DAY, REPORT_BASIS).groups,
    ).toEqual([]);
  });

  it('ignores a temperature sensor that is not the primary one', () => {
    const recording = recordDay('Temperature', [['12:00', '14:00', 35]], { hasTarget: false });

    expect(createReport([recording], REPORT_DAY, REPORT_BASIS).groups).toEqual([]);
  });

  it('ignores soil moisture in the Drying phase', () => {
    const profile = { ...REPORT_BASIS.profile, phase: 'Drying' as const, soilMin: 0, soilMax: 1 };

    expect(
      listEventKinds(createReport([recordDay('SoilMoisture')], REPORT_DAY, { ...REPORT_BASIS, profile })),
    ).toEqual([]);
  });

  it('finds any spike of at least 10 min exactly once', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1300 }),
        fc.integer({ min: 10, max: 120 }),
        (startMinute, durationMin) => {
          const [start, end] = [toTimeOfDay(startMinute), toTimeOfDay(startMinute + durationMin)];

          expect(findTemperatureEvents([[start, end, 35]])).toMatchObject([
            { startMs: toEpochMs(start), endMs: toEpochMs(end) },
          ]);
        },
      ),
      { numRuns: 40 },
    );
  });
});
