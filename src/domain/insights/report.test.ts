import {
  listEventKinds,
  recordDay,
  REPORT_BASIS,
  REPORT_DAY,
  toEpochMs,
  type Deviation,
} from '../../../test/support/reportFixtures';
import { HOUR_MS } from '../time';
import { createReport, getVerdict } from './report';

const GAP: Deviation = ['02:00', '05:00', null];
const GAP_RANGE = { startMs: toEpochMs('02:00'), endMs: toEpochMs('05:00') };

describe('order', () => {
  it('puts the most severe kind first', () => {
    const recordings = [
      recordDay('CO2', [['08:00', '10:00', 550]]),
      recordDay('Temperature', [['14:00', '14:30', 36]]),
    ];

    expect(listEventKinds(createReport(recordings, REPORT_DAY, REPORT_BASIS))).toEqual(['tooWarm', 'co2Low']);
  });

  it('groups repeats, with the highest peak first', () => {
    const recording = recordDay('Temperature', [
      ['08:00', '12:00', 29],
      ['14:00', '14:15', 32],
    ]);

    expect(createReport([recording], REPORT_DAY, REPORT_BASIS).groups).toMatchObject([
      { events: [{ peak: { value: 32 } }, { peak: { value: 29 } }] },
    ]);
  });
});

describe('time in range', () => {
  it('scores day and night separately, without the gaps', () => {
    const recording = recordDay('Temperature', [GAP, ['12:00', '15:00', 30]]);

    expect(createReport([recording], REPORT_DAY, REPORT_BASIS).scores).toMatchObject([
      {
        day: { inRangeMs: 9 * HOUR_MS, scoredMs: 12 * HOUR_MS },
        night: { inRangeMs: 9 * HOUR_MS, scoredMs: 9 * HOUR_MS },
      },
    ]);
  });

  it('scores nothing from before a change of targets', () => {
    const basis = { ...REPORT_BASIS, targetsChangedAtMs: toEpochMs('20:00') };

    expect(createReport([recordDay('Temperature')], REPORT_DAY, basis).scores).toMatchObject([
      { day: { scoredMs: 0 }, night: { scoredMs: 4 * HOUR_MS } },
    ]);
  });
});

describe('gaps', () => {
  it('reports a gap across all sensors as a power cut only', () => {
    const report = createReport(
      [recordDay('Temperature', [GAP]), recordDay('Light', [GAP])],
      REPORT_DAY,
      REPORT_BASIS,
    );

    expect(report).toMatchObject({
      groups: [{ events: [{ kind: 'powerCut', ...GAP_RANGE }] }],
      sensorGaps: [],
    });
  });

  it('reports a gap of one sensor as missing data', () => {
    const report = createReport(
      [recordDay('Temperature', [GAP]), recordDay('Other')],
      REPORT_DAY,
      REPORT_BASIS,
    );

    expect(report).toMatchObject({
      groups: [],
      sensorGaps: [{ reading: { id: 'Temperature' }, gaps: [GAP_RANGE] }],
    });
  });

  it('does not take the start of the record for a power cut', () => {
    const report = createReport(
      [recordDay('Temperature', [['00:00', '09:00', null]])],
      REPORT_DAY,
      REPORT_BASIS,
    );

    expect(getVerdict(report)).toBe('incomplete');
  });

  it.each([
    ['23:55', 'allClear'],
    ['23:50', 'events'],
  ])('judges a record that ends at %s as %s', (endTime, verdict) => {
    const recording = recordDay('Temperature', [[endTime, '24:00', null]]);

    expect(getVerdict(createReport([recording], REPORT_DAY, REPORT_BASIS))).toBe(verdict);
  });

  it('keeps an event ongoing while the newest samples are late', () => {
    const recording = recordDay('Temperature', [
      ['23:55', '24:00', null],
      ['23:00', '24:00', 35],
    ]);

    expect(createReport([recording], REPORT_DAY, REPORT_BASIS).groups).toMatchObject([
      { events: [{ kind: 'tooWarm', isOngoing: true }] },
    ]);
  });

  it('reports a power cut that began before the report', () => {
    const range = { ...REPORT_DAY, startMs: toEpochMs('03:00') };

    expect(listEventKinds(createReport([recordDay('Temperature', [GAP])], range, REPORT_BASIS))).toEqual([
      'powerCut',
    ]);
  });

  it('does not take a failed download for a power cut', () => {
    const recording = recordDay('Temperature', [GAP]);
    recording.history.missingRanges = [GAP_RANGE];

    expect(createReport([recording], REPORT_DAY, REPORT_BASIS)).toMatchObject({
      groups: [],
      sensorGaps: [],
      missingRanges: [GAP_RANGE],
    });
  });
});

describe('getVerdict', () => {
  it('is all clear for a healthy day', () => {
    expect(getVerdict(createReport([recordDay('Temperature')], REPORT_DAY, REPORT_BASIS))).toBe('allClear');
  });

  it('is not all clear without a profile', () => {
    expect(getVerdict(createReport([recordDay('Temperature')], REPORT_DAY, null))).toBe('noTargets');
  });

  it.each([
    ['23:06', 'tooEarly'],
    ['23:05', 'events'],
  ])('judges a day that is too warm, with targets from %s, as %s', (changeTime, verdict) => {
    const recording = recordDay('Temperature', [['22:00', '24:00', 35]]);
    const basis = { ...REPORT_BASIS, targetsChangedAtMs: toEpochMs(changeTime) };

    expect(getVerdict(createReport([recording], REPORT_DAY, basis))).toBe(verdict);
  });

  it('is not all clear without a sample', () => {
    const recording = recordDay('Temperature', [['00:00', '24:00', null]]);

    expect(getVerdict(createReport([recording], REPORT_DAY, REPORT_BASIS))).toBe('noReadings');
  });
});
