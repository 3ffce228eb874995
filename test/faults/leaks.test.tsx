import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { advanceTime } from '../support/advanceTime';
import { renderApp } from '../support/renderApp';
import { measureLeaks } from './measureLeaks';

it('accumulates no timers, listeners or queries on the Dashboard in an hour across midnight', async () => {
  const growth = await measureLeaks('2026-05-20T23:30:00Z', 15 * MINUTE_MS, HOUR_MS);

  expect(growth).toMatchObject({ timerCount: 0, listenerCount: 0, queryCount: 0 });
});

it('leaves no timer running after the app unmounts', async () => {
  await renderApp();
  await advanceTime(MINUTE_MS, 5000);

  screen.unmount();
  await advanceTime(2 * MINUTE_MS, MINUTE_MS);

  expect(jest.getTimerCount()).toBe(0);
});
