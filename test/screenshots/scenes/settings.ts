import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'settings',
    pairedCount: 2,
    settings: { energyPrice: 0.2857 },
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.getByText('Energy price').waitFor();
    },
  },
  {
    name: 'settings-price',
    pairedCount: 1,
    settings: { energyPrice: 0.3 },
    async prepareScreen({ page }) {
      await openSetting(page, /Energy price/);
      await page.getByLabel('Price per kWh').waitFor();
    },
  },
  {
    name: 'settings-save-failed',
    pairedCount: 1,
    async prepareScreen({ page, configureFakes }) {
      await openSetting(page, /Energy price/);
      await configureFakes({ keyValueStoreFailure: 'write' });
      await page.getByLabel('Price per kWh').fill('0,32');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Not saved').waitFor();
    },
  },
  {
    name: 'settings-override-invalid',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Default override time/);
      await page.getByLabel('Override time', { exact: true }).fill('721');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Enter 5 to 720 min.').waitFor();
    },
  },
  {
    name: 'settings-currency',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Currency/);
      await page.getByText('Swiss Franc').waitFor();
    },
  },
  {
    name: 'settings-currency-not-found',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Currency/);
      await page.getByLabel('Search').fill('doubloon');
      await page.getByText('No currency found').waitFor();
    },
  },
  {
    name: 'settings-privacy',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Privacy/);
      await page.getByText('No cloud, no account', { exact: true }).waitFor();
    },
  },
  {
    name: 'settings-licenses',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Licences/);
      await page.getByText('Manrope typeface').waitFor();
    },
  },
  {
    name: 'settings-license-text',
    pairedCount: 1,
    async prepareScreen({ page }) {
      await openSetting(page, /Licences/);
      await page.getByText('Manrope typeface').click();
      await page.getByText(/Manrope Project Authors/).waitFor();
    },
  },
];
