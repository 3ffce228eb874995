import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { advanceTime } from '../../support/advanceTime';
import { openTab } from '../../support/userActions';
import {
  emitLifecycleState,
  leaveAndReturn,
  queryLockScreen,
  querySelectedTab,
  renderUnlockedApp,
} from './lockActions';

describe.each([1, 5, 15])('a timeout of %i min', (timeoutMin) => {
  it('returns to the same screen just before it ends', async () => {
    const app = await renderUnlockedApp({ timeoutMin });
    await openTab('Control');

    await leaveAndReturn(app, timeoutMin * MINUTE_MS - SECOND_MS);

    expect(querySelectedTab('Control')).toBeOnTheScreen();
  });

  it('locks when it ends', async () => {
    const app = await renderUnlockedApp({ timeoutMin });

    await leaveAndReturn(app, timeoutMin * MINUTE_MS);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

it('does not add up separate periods in the background', async () => {
  const app = await renderUnlockedApp({ timeoutMin: 1 });

  await leaveAndReturn(app, 40 * SECOND_MS);
  await leaveAndReturn(app, 40 * SECOND_MS);

  expect(queryLockScreen()).toBeNull();
});

it('does not lock for a system dialog that only makes the app inactive', async () => {
  const app = await renderUnlockedApp();

  await emitLifecycleState(app, 'inactive');
  await emitLifecycleState(app, 'active');

  expect(queryLockScreen()).toBeNull();
});

it('locks after device sleep, which only the wall clock counts', async () => {
  const app = await renderUnlockedApp({ timeoutMin: 5 });
  await app.enterBackground();

  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await app.enterForeground();

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('locks when the wall clock was set back to within the timeout', async () => {
  const app = await renderUnlockedApp({ timeoutMin: 5 });
  await app.enterBackground();
  await advanceTime(6 * MINUTE_MS, MINUTE_MS);

  jest.setSystemTime(Date.now() - 5 * MINUTE_MS);
  await app.enterForeground();

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('locks when the wall clock is behind the time of leaving', async () => {
  const app = await renderUnlockedApp({ timeoutMin: 15 });
  await app.enterBackground();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await app.enterForeground();

  expect(queryLockScreen()).toBeOnTheScreen();
});

it('locks at a launch within the timeout', async () => {
  const app = await renderUnlockedApp({ timeoutMin: 15 });

  await app.relaunch();

  expect(queryLockScreen()).toBeOnTheScreen();
});
