import type { Page } from 'playwright-core';

import { MAIN_TENT, SEEDLING_SHELF } from '../../../dev/simulator/definitions';
import type { Simulator } from '../../../dev/simulator/simulator';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Scene } from '../scene';

const PRICED_APP = { pairedCount: 1, settings: { energyPrice: 0.3 } };

async function openEnergy(page: Page, period = 'Today', expectedText = 'Total'): Promise<void> {
  await page.getByRole('tab', { name: 'Energy' }).click();
  await page.getByRole('tab', { name: period }).click();
  await page.getByText(expectedText).first().waitFor();
}

function failEnergyRequests(simulator: Simulator): void {
  simulator.faults.setInterceptor(({ path }, respond) =>
    path.includes('energy') ? Response.json({ records: 'none' }) : respond(),
  );
}

function prepareIncompleteRecords({ simulator: { state } }: { simulator: Simulator }): void {
  state.channels.find(({ id }) => id === 'fan2')!.ratedWatts = null;
  state.energy = state.energy
    .filter(({ channelId, date }) => !/relay2|fan1/.test(channelId) && date !== '2026-05-16')
    .map((record) => {
      const isUnmetered =
        record.channelId === 'fan2' || (record.channelId === 'light2' && record.date < '2026-05-18');
      return isUnmetered ? { ...record, kWh: null } : record;
    })
    .concat({ channelId: 'relay3', date: '2026-05-15', kWh: 1.2, runtimeMin: 300 });
}

const INCOMPLETE_APP = { ...PRICED_APP, prepareSimulators: prepareIncompleteRecords };

export const scenes: Scene[] = [
  { name: 'energy-today', ...PRICED_APP, prepareScreen: ({ page }) => openEnergy(page) },
  { name: 'energy-week', ...PRICED_APP, prepareScreen: ({ page }) => openEnergy(page, '7 d') },
  {
    name: 'energy-month',
    ...PRICED_APP,
    async prepareScreen({ page }) {
      await openEnergy(page, '30 d');
      await page.getByRole('button', { name: 'Share as CSV' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'energy-days',
    ...INCOMPLETE_APP,
    async prepareScreen({ page }) {
      await openEnergy(page, '7 d');
      await page.getByRole('button', { name: 'All days' }).click();
      await page.getByText('Not a full day').waitFor();
    },
  },
  {
    name: 'energy-estimated-no-price',
    definitions: [SEEDLING_SHELF],
    pairedCount: 1,
    prepareScreen: ({ page }) => openEnergy(page, '7 d'),
  },
  { name: 'energy-partial', ...INCOMPLETE_APP, prepareScreen: ({ page }) => openEnergy(page, '7 d') },
  {
    name: 'energy-assumption',
    ...INCOMPLETE_APP,
    async prepareScreen({ page }) {
      await openEnergy(page, '7 d');
      await page.getByRole('button', { name: /^Light 2/ }).click();
      await page.getByText('Metered', { exact: true }).waitFor();
    },
  },
  {
    name: 'energy-long-names',
    ...PRICED_APP,
    definitions: [
      {
        ...MAIN_TENT,
        channels: MAIN_TENT.channels.map((channel, index) =>
          index % 3 === 0
            ? { ...channel, label: `Full spectrum LED board at east window, ${index + 1}` }
            : channel,
        ),
      },
    ],
    prepareScreen: ({ page }) => openEnergy(page, '30 d'),
  },
  {
    name: 'energy-loading',
    ...PRICED_APP,
    prepareSimulators: ({ simulator }) => simulator.faults.dropNextResponse('energy'),
    async prepareScreen({ page }) {
      await page.getByRole('tab', { name: 'Energy' }).click();
      await page.getByLabel('Loading energy use').waitFor();
    },
  },
  {
    name: 'energy-empty',
    ...PRICED_APP,
    prepareSimulators: ({ simulator }) =>
      simulator.faults.setInterceptor(({ path }, respond) =>
        path.includes('energy') ? Response.json([]) : respond(),
      ),
    prepareScreen: ({ page }) => openEnergy(page, 'Today', 'No energy use recorded'),
  },
  {
    name: 'energy-error',
    ...PRICED_APP,
    prepareSimulators: ({ simulator }) => failEnergyRequests(simulator),
    prepareScreen: ({ page }) => openEnergy(page, 'Today', 'Couldn’t load energy use'),
  },
  {
    name: 'energy-refresh-failed',
    ...PRICED_APP,
    async prepareScreen({ page, simulator, advanceTime }) {
      await openEnergy(page);
      failEnergyRequests(simulator);
      await advanceTime(1.25 * MINUTE_MS);
      await page.getByText('Couldn’t update').waitFor();
    },
  },
  {
    name: 'energy-offline',
    ...PRICED_APP,
    async prepareScreen({ page, simulator, advanceTime }) {
      await openEnergy(page);
      simulator.faults.powerOff();
      await advanceTime(1.25 * MINUTE_MS);
      await page.getByText(/Figures from/).waitFor();
    },
  },
  {
    name: 'energy-offline-no-cache',
    ...PRICED_APP,
    prepareSimulators: ({ simulator }) => simulator.faults.powerOff(),
    async prepareScreen({ page, advanceTime }) {
      await page.getByRole('tab', { name: 'Energy' }).click();
      await advanceTime(MINUTE_MS / 3);
      await page.getByText('No figures to show').waitFor();
    },
  },
];
