import { recordDay } from '../../../test/support/reportFixtures';
import { createRegularSeries } from '../../../test/support/series';
import { createHistory } from '../history/history';
import { DAY_MS } from '../time';
import { calculateLightIntegrals } from './lightIntegral';

describe('calculateLightIntegrals', () => {
  it('converts 400 µmol/m²/s for 16 h to 23.04 mol/m²', () => {
    const { history } = recordDay('Light', [['18:00', '22:00', 400]]);

    expect(calculateLightIntegrals(history, 'UTC').last24Hours).toMatchObject({
      value: expect.closeTo(23.04),
      isPartial: false,
    });
  });

  it('marks a day with a gap as partial and adds nothing for the gap', () => {
    const { history } = recordDay('Light', [['10:00', '12:00', null]]);

    expect(calculateLightIntegrals(history, 'UTC').last24Hours).toMatchObject({
      value: expect.closeTo(14.4),
      isPartial: true,
    });
  });

  it('has no value for a day without a sample', () => {
    expect(calculateLightIntegrals(recordDay('Light').history, 'UTC').days[0]?.value).toBeNull();
  });

  it('has no value when only the dark hours were recorded', () => {
    const { history } = recordDay('Light', [['02:00', '24:00', null]]);

    expect(calculateLightIntegrals(history, 'UTC').last24Hours.value).toBeNull();
  });

  it("ends with the controller's unfinished day", () => {
    const series = createRegularSeries(new Array(7 * 24).fill(100), 60);
    const history = createHistory(series, 'Light', { startMs: 0, endMs: 7 * DAY_MS });

    // It is 09:00 in Tokyo.
    expect(calculateLightIntegrals(history, 'Asia/Tokyo').days.slice(-2)).toMatchObject([
      { value: expect.closeTo(8.64), isPartial: false },
      { value: expect.closeTo(3.24), isPartial: true },
    ]);
  });
});
