import { screen } from '@testing-library/react-native';

import { MAIN_TENT } from '../../../dev/simulator/definitions';
import { createRecord } from '../../support/energyFixtures';
import { enterText, openTab, pressButton } from '../../support/userActions';
import { getRowText, renderEnergy } from './renderEnergy';

describe('periods', () => {
  const records = ['2026-05-20', '2026-05-14', '2026-05-13', '2026-04-21', '2026-04-20'].map((date) =>
    createRecord({ date }),
  );

  it.each([
    ['Today', '2.00'],
    ['7 d', '4.00'],
    ['30 d', '8.00'],
  ])('totals the dates of %s', async (period, expectedKWh) => {
    await renderEnergy(records);

    await openTab(period);

    expect(screen.getByLabelText(`Total: ${expectedKWh} kWh`)).toBeOnTheScreen();
  });

  it('counts the dates without records', async () => {
    await renderEnergy(records);

    await openTab('7 d');

    expect(screen.getByText('There are no records for 5 of these 7 days.')).toBeOnTheScreen();
  });

  it('lists each date, and shows a date without records as missing', async () => {
    await renderEnergy(records);
    await openTab('7 d');

    await pressButton('All days');

    expect(screen.getByLabelText('Thu 14 May, kWh 2.00, Cost €0.60')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fri 15 May, kWh –, Cost –, no record')).toBeOnTheScreen();
  });

  it('leaves today out of the daily average', async () => {
    await renderEnergy([createRecord({ kWh: 0.1 }), createRecord({ date: '2026-05-19', kWh: 3 })]);

    await openTab('7 d');

    expect(screen.getByLabelText('Daily average: 3.00 kWh')).toBeOnTheScreen();
  });
});

describe('cost', () => {
  it('rounds the totals last', async () => {
    const records = ['light1', 'light2', 'light3'].map((channelId) =>
      createRecord({ channelId, kWh: 0.014 }),
    );

    await renderEnergy(records);

    expect(getRowText('Light 1')).toContain('kWh 0.01, Cost €0.00');
    expect(screen.getByLabelText('Total: 0.04 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated cost: €0.01')).toBeOnTheScreen();
  });

  it('rounds half a cent up', async () => {
    await renderEnergy([createRecord({ kWh: 0.75 })]);

    expect(getRowText('Light 1')).toContain('Cost €0.23');
  });

  it('shows no cost without a price', async () => {
    await renderEnergy([createRecord()], { settings: {} });

    expect(screen.queryByText(/€/)).toBeNull();
  });

  it('shows the cost once a price is set on the Energy screen', async () => {
    await renderEnergy([createRecord()], { settings: {} });

    await pressButton('Set price');
    await enterText('Price per kWh', '0,25');
    await pressButton('Save');

    expect(screen.getByLabelText('Estimated cost: €0.50')).toBeOnTheScreen();
  });

  it('treats a price of 0 as set', async () => {
    await renderEnergy([createRecord()], { settings: { energyPrice: 0 } });

    expect(screen.getByLabelText('Estimated cost: €0.00')).toBeOnTheScreen();
  });
});

describe('sources', () => {
  it('shows a metered 0 kWh without an estimate', async () => {
    await renderEnergy([createRecord({ kWh: 0 })]);

    expect(getRowText('Light 1')).toBe('Light 1, Runtime 10 h, kWh 0.00, Cost €0.00');
  });

  it('tags an estimate with the watts and level that it assumed', async () => {
    await renderEnergy([createRecord({ kWh: null })]);

    expect(getRowText('Light 1')).toBe(
      'Light 1, Runtime 10 h, kWh 0.48, Cost €0.14, estimated, 60 W at 80 %',
    );
  });

  it('explains the assumption after one tap', async () => {
    await renderEnergy([createRecord({ kWh: null })]);

    await pressButton(/^Light 1/);

    expect(screen.getByText(/assumes 60 W at 80 %.*level in the active profile/)).toBeOnTheScreen();
  });

  it('adds metered and estimated dates and tags the sum', async () => {
    await renderEnergy([createRecord(), createRecord({ date: '2026-05-19', kWh: null })]);

    await openTab('7 d');

    expect(getRowText('Light 1')).toContain('kWh 2.48, Cost €0.74, partly estimated');
  });

  it('counts the metered use of a removed channel', async () => {
    await renderEnergy([createRecord({ channelId: 'relay9' })]);

    expect(getRowText('relay9')).toBe('relay9, Runtime 10 h, kWh 2.00, Cost €0.60, removed');
  });

  it('counts one of two different records for a date, and says so', async () => {
    await renderEnergy([createRecord(), createRecord({ kWh: 1, runtimeMin: 300 })]);

    expect(screen.getByLabelText('Total: 2.00 kWh')).toBeOnTheScreen();
    expect(screen.getByText(/different records for the same day for Light 1/)).toBeOnTheScreen();
  });
});

describe('an unmetered channel without rated watts', () => {
  const definitions = [
    { ...MAIN_TENT, channels: MAIN_TENT.channels.map((channel) => ({ ...channel, ratedWatts: null })) },
  ];
  const unknownRecord = createRecord({ channelId: 'fan1', kWh: null });

  it('shows its energy as unknown', async () => {
    await renderEnergy([createRecord(), unknownRecord], { definitions });

    expect(getRowText('Fan 1')).toBe('Fan 1, Runtime 10 h, kWh unknown, Cost –, no wattage');
  });

  it('marks the total as a lower bound', async () => {
    await renderEnergy([createRecord(), unknownRecord], { definitions });

    expect(screen.getByLabelText('Total, at least: 2.00 kWh')).toBeOnTheScreen();
    expect(screen.getByText(/no known wattage: Fan 1\./)).toBeOnTheScreen();
  });

  it('marks the total cost as a lower bound', async () => {
    await renderEnergy([createRecord(), unknownRecord], { definitions });

    expect(screen.getByLabelText('Cost, at least: €0.60')).toBeOnTheScreen();
  });

  it('makes the total unknown when no other channel has a figure', async () => {
    await renderEnergy([unknownRecord], { definitions });

    expect(screen.getByLabelText('Total: unknown')).toBeOnTheScreen();
  });
});
