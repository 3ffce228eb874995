import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { drawChart, getChartLabels } from '../../support/charts';
import { createRecord } from '../../support/energyFixtures';
import { openTab } from '../../support/userActions';
import { renderEnergy } from './renderEnergy';

function renderWithFirstLabel(label: string) {
  const channels = MAIN_TENT.channels.map((channel, index) =>
    index === 0 ? { ...channel, label } : channel,
  );
  return renderEnergy(undefined, { definitions: [{ ...MAIN_TENT, channels }] });
}

describe('the channel chart', () => {
  it('labels each bar with its channel and its kWh', async () => {
    await renderEnergy([createRecord(), createRecord({ channelId: 'fan1', kWh: 0.25 })]);

    const chart = drawChart(/^Energy per channel\. Light 1: 2\.00 kWh\. Fan 1: 0\.25 kWh\.$/);

    expect(getChartLabels(chart).sort()).toEqual(['0.25', '2.00', 'Fan 1', 'Light 1']);
  });

  it('shows the whole labels of eight channels', async () => {
    await renderEnergy();

    const labels = getChartLabels(drawChart(/^Energy per channel/));

    expect(labels).toEqual(expect.arrayContaining(MAIN_TENT.channels.map(({ label }) => label)));
  });

  it.each(['Full spectrum LED board at east window, 1', '{b} {value|x}'])(
    'shows the label "%s" unchanged',
    async (label) => {
      await renderWithFirstLabel(label);

      expect(getChartLabels(drawChart(/^Energy per channel/))).toContain(label);
    },
  );
});

describe('the day chart', () => {
  it('labels the dates of 7 d with their weekdays', async () => {
    await renderEnergy();
    await openTab('7 d');

    const labels = getChartLabels(drawChart(/^Energy per day/));

    expect(labels.filter((label) => /[a-z]/.test(label))).toEqual([
      'Thu',
      'Fri',
      'Sat',
      'Sun',
      'Mon',
      'Tue',
      'Wed',
    ]);
  });
});
