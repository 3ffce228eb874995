import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createSimulatedNetwork, type SimulatedNetwork } from '../../dev/simulator/network';
import type { Simulator } from '../../dev/simulator/simulator';
import { App } from '../../src/App';
import type { SavedController } from '../../src/domain/controller';
import type { LifecycleState } from '../../src/platform/device';
import { NativeChartSurface } from '../../src/platform/native/NativeChartSurface';
import { openControllersStore } from '../../src/state/controllersStore';
import { advanceTime } from './advanceTime';
import { installFixture, type FixtureOptions } from './fixture';

export interface TestApp {
  services: FakeServices;
  network: SimulatedNetwork;
  /** The first of `simulators`. */
  simulator: Simulator;
  simulators: Simulator[];
  /** Reads them from the phone's storage. */
  getSavedControllers(): Promise<SavedController[]>;
  /** Emits the lifecycle states that the current platform emits. */
  enterBackground(): Promise<void>;
  enterForeground(): Promise<void>;
  /** Ends the app without a lifecycle event, and starts it again on the same storage. */
  relaunch(): Promise<void>;
}

export interface RenderOptions extends FixtureOptions {
  /** Uses the phone's SVG chart surface, so that `drawChart` yields labels. */
  hasNativeCharts?: boolean;
  /** Runs before the app starts, to inject faults or change the fakes. */
  beforeLaunch?: (app: TestApp) => void | Promise<void>;
}

/** Starts the whole app on fake timers, against in-process simulators, and lets its first requests finish. */
export async function renderApp({
  hasNativeCharts,
  beforeLaunch,
  ...fixtureOptions
}: RenderOptions = {}): Promise<TestApp> {
  const network = createSimulatedNetwork();
  const services = createFakeServices({ fetch: network.fetch });
  if (hasNativeCharts) {
    services.ChartSurface = NativeChartSurface;
  }
  const simulators = await installFixture(services, network, fixtureOptions);

  async function launchApp(): Promise<void> {
    render(<App platformServices={services} />);
    await advanceTime();
  }

  async function emitLifecycleState(state: LifecycleState): Promise<void> {
    if (Platform.OS === 'ios' && state === 'background') {
      await act(async () => services.appLifecycle.setState('inactive'));
    }
    await act(async () => services.appLifecycle.setState(state));
    await advanceTime();
  }

  const app: TestApp = {
    services,
    network,
    simulator: simulators[0],
    simulators,
    getSavedControllers: async () =>
      (await openControllersStore(services.keyValueStore)).getState().controllers,
    enterBackground: () => emitLifecycleState('background'),
    enterForeground: () => emitLifecycleState('active'),
    async relaunch() {
      screen.unmount();
      await advanceTime();
      services.appLifecycle.setState('active');
      await launchApp();
    },
  };
  await beforeLaunch?.(app);
  await launchApp();
  return app;
}
