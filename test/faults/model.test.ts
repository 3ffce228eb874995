import { runInThisContext } from 'node:vm';

import { environmentManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { advanceClock } from './model/advanceClock';
import { checkRecovery } from './model/checkRecovery';
import { ModelWorld } from './model/modelWorld';
import { runStep } from './model/runStep';
import { sequenceArbitrary, START_MS, type Sequence } from './model/sequence';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 120_000 + 1000 * SEQUENCE_COUNT;

// Jest gives tests a copy of `process`, which emits no events.
const nodeProcess: NodeJS.Process = runInThisContext('process');

// Without a `window`, TanStack Query would start no refetch timers.
environmentManager.setIsServer(() => false);

async function startApp(world: ModelWorld): Promise<void> {
  const { phone, controllers, sequence } = world;
  await phone.launchApp();
  const lockSettings = { isEnabled: sequence.isLockEnabled, timeoutMin: 0 };
  await phone.runtime.appLock.settingsStore.saveState(() => lockSettings);
  for (const controller of controllers) {
    await world.reconnectController(controller);
    await advanceClock(0);
  }
}

async function runSequence(sequence: Sequence): Promise<void> {
  jest.useFakeTimers({ now: START_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  const world = new ModelWorld(sequence);
  const reportRejection = (error: unknown) => world.violations.push(`Unhandled rejection: ${error}`);
  nodeProcess.on('unhandledRejection', reportRejection);
  try {
    await startApp(world);
    world.injector.startFaults(sequence.faults);
    for (const step of sequence.steps) {
      await runStep(world, step);
      await advanceClock(step.waitMs);
    }
    expect(world.violations).toEqual([]);
    await checkRecovery(world);
    expect(world.violations).toEqual([]);
  } finally {
    world.phone.killApp();
    await advanceClock(0);
    nodeProcess.off('unhandledRejection', reportRejection);
  }
}

it(
  `keeps every invariant in ${SEQUENCE_COUNT} random sequences of actions and faults`,
  () =>
    fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
