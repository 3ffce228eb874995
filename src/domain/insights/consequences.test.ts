import {
  listEventKinds,
  recordDay,
  REPORT_BASIS,
  REPORT_DAY,
  type Deviation,
} from '../../../test/support/reportFixtures';
import type { RecordedReading } from './event';
import { createReport } from './report';

const POWER_CUT: Deviation = ['10:00', '12:00', null];

function analyzeDay(...recordings: RecordedReading[]) {
  return createReport(recordings, REPORT_DAY, REPORT_BASIS);
}

describe('consequences', () => {
  it('merges dry air and high VPD into the heat that caused them', () => {
    const { groups } = analyzeDay(
      recordDay('Temperature', [['12:00', '13:00', 32]]),
      recordDay('Humidity', [['12:00', '13:00', 45]]),
      recordDay('VPD', [['11:50', '13:10', 2.6]]),
    );

    expect(groups).toMatchObject([
      { events: [{ kind: 'tooWarm', consequences: [{ kind: 'vpdHigh' }, { kind: 'tooDry' }] }] },
    ]);
  });

  it('merges condensation risk into a humid night', () => {
    const report = analyzeDay(recordDay('Temperature'), recordDay('Humidity', [['01:00', '04:00', 93]]));

    expect(listEventKinds(report)).toEqual(['tooHumid']);
  });

  it('merges the darkness and drift after a power cut into it', () => {
    const report = analyzeDay(
      recordDay('Temperature', [POWER_CUT, ['12:00', '12:40', 19]]),
      recordDay('Light', [POWER_CUT, ['12:00', '12:15', 0]]),
    );

    expect(listEventKinds(report)).toEqual(['powerCut']);
  });

  it('keeps lights that stay off long after a power cut', () => {
    const report = analyzeDay(recordDay('Light', [POWER_CUT, ['12:00', '17:00', 0]]));

    expect(listEventKinds(report)).toEqual(['darkness', 'powerCut']);
  });

  it('keeps heat that came before a power cut', () => {
    const report = analyzeDay(recordDay('Temperature', [['09:30', '10:00', 33], POWER_CUT]));

    expect(listEventKinds(report)).toContain('tooWarm');
  });

  it('keeps a long VPD excursion that a short heat spike cannot explain', () => {
    const report = analyzeDay(
      recordDay('Temperature', [['12:00', '12:15', 30]]),
      recordDay('VPD', [['08:00', '17:00', 1.6]]),
    );

    expect(listEventKinds(report)).toEqual(['vpdHigh', 'tooWarm']);
  });

  it('counts explained events in a group that exists anyway', () => {
    const { groups } = analyzeDay(
      recordDay('Temperature', [['14:00', '15:00', 32]]),
      recordDay('Humidity', [
        ['08:00', '09:00', 50],
        ['14:00', '15:00', 31],
      ]),
    );

    expect(groups.find(({ events }) => events[0].kind === 'tooDry')?.events).toMatchObject([
      { peak: { value: 31 } },
      { peak: { value: 50 } },
    ]);
  });

  it('keeps an ongoing consequence whose cause has ended', () => {
    const report = analyzeDay(
      recordDay('Temperature', [['23:00', '23:40', 30]]),
      recordDay('VPD', [['23:00', '24:00', 2]]),
    );

    expect(listEventKinds(report)).toContain('vpdHigh');
  });
});
