import type { PhoneStorage } from '../../browser/appOptions';
import type { Scene } from '../scene';

function replaceItem(key: string, text: string): Pick<Scene, 'pairedCount' | 'prepareStorage'> {
  return {
    pairedCount: 1,
    prepareStorage: ({ keyValueStore }: PhoneStorage) => keyValueStore.setItem(key, text),
  };
}

export const scenes: Scene[] = [
  {
    ...replaceItem('controllers', '{"ver'),
    name: 'recovery-corrupt-controllers',
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: 'Try again' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    ...replaceItem('controllers', '{"ver'),
    name: 'recovery-confirm-reset',
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: 'Reset saved controllers' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    ...replaceItem('settings', '{"version":2,"data":{}}'),
    name: 'recovery-newer-settings',
    prepareScreen: ({ page }) => page.getByText('A newer version').waitFor(),
  },
  {
    name: 'recovery-storage-unavailable',
    pairedCount: 1,
    fakeSettings: { keyValueStoreFailure: 'read' },
    async prepareScreen({ page }) {
      await page.getByRole('button', { name: 'Succeed' }).click();
      await page.getByText('didn’t answer').waitFor();
    },
  },
  {
    name: 'recovery-render-error',
    pairedCount: 1,
    async prepareScreen({ page, configureFakes }) {
      await page.getByText('Online').waitFor();
      // React logs the caught error, which the harness would report.
      await page.evaluate('console.error = () => {}');
      // Intl rejects this locale when the next screen formats a number.
      await configureFakes({ region: { locale: '!' } });
      await page.getByRole('button', { name: /^Tent RH/ }).click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
