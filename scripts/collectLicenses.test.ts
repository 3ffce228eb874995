import licenses from '../src/features/settings/licenses.json';
import { collectLicenses } from './collectLicenses';

it('licenses.json matches the dependencies (update it with `npx tsx scripts/writeLicenses.ts`)', () => {
  expect(licenses).toEqual(collectLicenses());
});
