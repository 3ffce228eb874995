import { screen } from '@testing-library/react-native';

import storageV1 from '../../fixtures/storageV1.json';
import { openTab, pressButton } from '../../support/userActions';
import { CACHE_KEY, openStoredApp } from './storageActions';

const CACHE_TEXT = JSON.stringify(storageV1.items[CACHE_KEY]);

/** Returns the fixture's cache with the value of every `property` replaced. */
function replaceProperty(property: string, replacement: unknown): string {
  const text = JSON.stringify(storageV1.items[CACHE_KEY], (key, value) =>
    key === property ? replacement : value,
  );
  expect(text).not.toBe(CACHE_TEXT);
  return text;
}

it.each([
  ['truncated', CACHE_TEXT.slice(0, 200)],
  ['null', 'null'],
  ['of a newer format', CACHE_TEXT.replace('"version":1', '"version":2')],
  ['without its sensors', CACHE_TEXT.replace('"sensors"', '"other"')],
])('drops a cache that is %s, and keeps the controllers and settings', async (_, cacheText) => {
  const app = await openStoredApp({ [CACHE_KEY]: cacheText });

  expect(screen.queryByText('Tent RH')).toBeNull();
  expect(screen.getByText('Main tent')).toBeOnTheScreen();
  expect(app.services.keyValueStore.writeLog).toEqual([]);
});

it.each([
  ['lightSchedule', 'all day'],
  ['onTime', 5],
  ['operator', { is: 'below' }],
  ['activeFrom', 23],
  ['records', [null]],
  ['lastDate', 20],
  ['points', [7]],
  ['targetPeriods', [{}]],
  ['statistics', 'none'],
])('opens every screen when a cached query has a wrong %s', async (property, replacement) => {
  await openStoredApp({ [CACHE_KEY]: replaceProperty(property, replacement) });

  for (const tab of ['Control', 'Automation', 'Rules', 'Energy', 'Dashboard']) {
    await openTab(tab);
  }
  await pressButton(/^Tent RH/);

  expect(screen.getByRole('button', { name: 'Share as CSV' })).toBeOnTheScreen();
});

it('drops only the query that has the wrong shape', async () => {
  await openStoredApp({ [CACHE_KEY]: replaceProperty('lightSchedule', null) });

  expect(screen.queryByText('Basil 18/6')).toBeNull();
  expect(screen.getByText('Tent RH')).toBeOnTheScreen();
});
