import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { POLL_INTERVAL_MS } from '../../src/domain/connection';
import { renderControl } from '../screens/control/renderControl';
import {
  getProfile,
  isEditorOpen,
  openChiliEditor,
  openNewProfileEditor,
} from '../screens/profiles/profileActions';
import { advanceTime } from '../support/advanceTime';
import { dragSlider } from '../support/dragSlider';
import type { TestApp } from '../support/renderApp';
import { getConnectionBadge, withinChannel } from '../support/screenQueries';
import { enterText, pressButton, pressElement } from '../support/userActions';
import { createFaultPlanArbitrary, FaultInjector, type FaultPlan } from './networkFaults';

const PARAMETERS = {
  numRuns: Number(process.env.FAULT_SCREEN_SEQUENCE_COUNT ?? 3),
  seed: Number(process.env.FAULT_SEED ?? 1),
  // A sequence takes seconds, which is too long to shrink.
  endOnFailure: true,
  unbiased: true,
  includeErrorInReport: true,
};
const TIMEOUT_MS = 60_000 * PARAMETERS.numRuns;

// After a 401 the grower pairs again, which the model-based test covers.
const faultsArbitrary = createFaultPlanArbitrary(['status401']);

function createStepsArbitrary<Action>(...actions: Action[]) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    waitMs: fc.constantFrom(0, 500, 2000, 5000),
  });
  return fc.array(step, { minLength: 4, maxLength: 8 });
}

/** Returns a function that stops the faults, and waits for the delayed requests and then for two polls. */
function startFaults({ simulator }: TestApp, faults: FaultPlan): () => Promise<void> {
  const injector = new FaultInjector();
  injector.startFaults(faults);
  simulator.faults.setInterceptor((request, respond) => injector.interceptRequest(request, respond));
  return async () => {
    injector.stopFaults();
    while (injector.delayedCount > 0) {
      await advanceTime(1000);
    }
    await advanceTime(2 * POLL_INTERVAL_MS, POLL_INTERVAL_MS);
  };
}

async function visitBackground(app: TestApp): Promise<void> {
  await app.enterBackground();
  await app.enterForeground();
}

const CONTROL_ACTIONS = {
  dimLight: (_app: TestApp, index: number) => dragSlider('Light 2 level', 10 + 5 * index),
  switchLight: () => pressElement('switch', 'Light 2'),
  switchFan: () => pressElement('switch', 'Fan 2'),
  reboot: ({ simulator }: TestApp) => simulator.faults.reboot(),
  visitBackground,
};

it(
  'shows the controller’s channels within two polls after the faults stop',
  () => {
    const steps = createStepsArbitrary(...(Object.keys(CONTROL_ACTIONS) as (keyof typeof CONTROL_ACTIONS)[]));
    const property = fc.asyncProperty(steps, faultsArbitrary, async (sequence, faults) => {
      const app = await renderControl();
      const stopFaults = startFaults(app, faults);
      for (const [index, { action, waitMs }] of sequence.entries()) {
        await CONTROL_ACTIONS[action](app, index);
        await advanceTime(waitMs, POLL_INTERVAL_MS);
      }

      await stopFaults();

      expect(getConnectionBadge()).toHaveTextContent('Online');
      expect(screen.queryByText(/^(Sending…|Checking…|Not confirmed)$/)).toBeNull();
      for (const { id, on, level, mode, dimmable } of app.simulator.state.channels) {
        const card = withinChannel(id);
        expect(card.getByRole('switch', { checked: on })).toBeOnTheScreen();
        expect(card.getByText(mode)).toBeOnTheScreen();
        expect(card.queryByRole('adjustable')?.props['aria-valuenow']).toBe(
          dimmable ? (on ? level : 0) : undefined,
        );
      }
      screen.unmount();
    });
    return fc.assert(property, PARAMETERS);
  },
  TIMEOUT_MS,
);

it.each([
  ['an edited profile', openChiliEditor, 'Chili 12/12'],
  ['a new profile', openNewProfileEditor, 'Flowering'],
])(
  'keeps the draft of %s on screen until the controller holds it',
  (_title, openEditor, name) => {
    const steps = createStepsArbitrary('typeAndSave', 'typeAndSave', 'save', 'reboot', 'visitBackground');
    const property = fc.asyncProperty(steps, faultsArbitrary, async (sequence, faults) => {
      const app = await openEditor();
      let humidity = 60;
      await enterText('Day humidity', `${humidity}`);
      const stopFaults = startFaults(app, faults);

      function checkDraft(): void {
        if (isEditorOpen()) {
          expect(screen.getByLabelText('Day humidity')).toHaveDisplayValue(`${humidity}`);
        } else {
          expect(getProfile(app.simulator, name).humDay).toBe(humidity);
        }
      }

      for (const { action, waitMs } of sequence) {
        const canSave = screen.queryByRole('button', { name: 'Save', busy: false }) !== null;
        if (action === 'reboot' || action === 'visitBackground') {
          await CONTROL_ACTIONS[action](app);
        } else if (canSave) {
          humidity += action === 'typeAndSave' ? 1 : 0;
          await enterText('Day humidity', `${humidity}`);
          await pressButton('Save');
        }
        await advanceTime(waitMs, POLL_INTERVAL_MS);
        checkDraft();
        if (!isEditorOpen()) {
          return screen.unmount();
        }
      }
      await stopFaults();
      if (isEditorOpen()) {
        await pressButton('Save');
      }

      expect(isEditorOpen()).toBe(false);
      checkDraft();
      screen.unmount();
    });
    return fc.assert(property, PARAMETERS);
  },
  TIMEOUT_MS,
);
