import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { createFaultPlanArbitrary, type FaultPlan } from '../networkFaults';

export const START_MS = Date.parse('2026-05-20T14:02:00Z');
export const PHONE_CLOCK_OFFSETS_MS = [0, -2 * MINUTE_MS, 25 * HOUR_MS, -25 * HOUR_MS];
export const CONTROLLER_CLOCK_OFFSETS_MS = [0, 2 * MINUTE_MS, 73 * HOUR_MS, -73 * HOUR_MS, -START_MS];

/** The relative frequency of each action. */
const ACTION_WEIGHTS = {
  turnOn: 10,
  turnOff: 4,
  release: 3,
  createRecord: 3,
  editRecord: 3,
  saveAgain: 2,
  changeAndSaveAgain: 4,
  deleteRecord: 2,
  applyProfile: 2,
  refreshScreen: 4,
  switchController: 2,
  removeController: 1,
  reconnect: 3,
  visitBackground: 3,
  restartApp: 1,
  setPhoneClock: 1,
  setControllerClock: 1,
  rebootController: 1,
  cutPower: 1,
  revokeTokens: 1,
  swapAddresses: 1,
};

export type ActionName = keyof typeof ACTION_WEIGHTS;

export interface Step {
  action: ActionName;
  /** Selects the channel, record, clock offset or duration, modulo the number of candidates. */
  choice: number;
  /** The time until the next step. */
  waitMs: number;
}

export interface Sequence {
  collection: 'profiles' | 'rules';
  isLockEnabled: boolean;
  steps: Step[];
  faults: FaultPlan;
}

export function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function createSequenceArbitrary(
  actions: ActionName[],
  faults: fc.Arbitrary<FaultPlan>,
): fc.Arbitrary<Sequence> {
  const weightedActions = actions.flatMap((action) => Array<ActionName>(ACTION_WEIGHTS[action]).fill(action));
  const step = fc.record<Step>(
    {
      action: fc.constantFrom(...weightedActions),
      // Often 0, so that successive steps concern the same channel or record.
      choice: fc.oneof(fc.constant(0), fc.nat(59)),
      waitMs: fc.constantFrom(0, 0, 10, 100, 100, 500, 500, 1500, 4100, 9 * SECOND_MS),
    },
    { noNullPrototype: true },
  );
  return fc.record<Sequence>(
    {
      collection: fc.constantFrom('profiles', 'rules'),
      isLockEnabled: fc.boolean(),
      steps: fc.array(step, { maxLength: 20, size: 'max' }),
      faults,
    },
    { noNullPrototype: true },
  );
}

// Among all actions, a race between two requests for one channel or record is rare, so half of the sequences
// use a few actions and no fault that ends the session.
const racingFaults = createFaultPlanArbitrary(['status401', 'status422']);

export const sequenceArbitrary = fc.oneof(
  {
    weight: 2,
    arbitrary: createSequenceArbitrary(
      Object.keys(ACTION_WEIGHTS) as ActionName[],
      createFaultPlanArbitrary(),
    ),
  },
  {
    weight: 1,
    arbitrary: createSequenceArbitrary(
      ['turnOn', 'release', 'refreshScreen', 'setControllerClock'],
      racingFaults,
    ),
  },
  {
    weight: 1,
    arbitrary: createSequenceArbitrary(
      ['createRecord', 'editRecord', 'changeAndSaveAgain', 'applyProfile', 'refreshScreen'],
      racingFaults,
    ),
  },
);
