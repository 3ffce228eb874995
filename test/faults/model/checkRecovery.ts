import { POLL_INTERVAL_MS } from '../../../src/domain/connection';
import { isOutdated } from '../../../src/domain/reading';
import { advanceClock } from './advanceClock';
import { getRecordSubject } from './facts';
import type { ModelScreen } from './modelScreen';
import type { ModelWorld } from './modelWorld';

const TWO_POLLS_MS = 2 * POLL_INTERVAL_MS;
const WAIT_STEP_MS = 500;
/** A refetch, the write and its read-back, each behind other requests. */
const MAX_ACTION_DURATION_MS = 60_000;

/** Ends every fault, and waits until the delayed requests have arrived and every action has an outcome. */
async function stopFaults(world: ModelWorld): Promise<void> {
  world.injector.stopFaults();
  world.controllers.forEach((controller) => controller.restorePower());
  for (
    let waitedMs = 0;
    world.injector.delayedCount + world.pendingActionCount > 0;
    waitedMs += WAIT_STEP_MS
  ) {
    expect(waitedMs).toBeLessThan(MAX_ACTION_DURATION_MS);
    await advanceClock(WAIT_STEP_MS);
  }
}

/** Shows `screen` for two polls. A changed address or a 401 needs the grower, and the two polls start again. */
async function waitForTwoPolls(world: ModelWorld, screen: ModelScreen): Promise<void> {
  const { controller, session } = screen;
  await world.phone.switchController(controller.id);
  await world.reconnectController(controller);
  await advanceClock(TWO_POLLS_MS);
  if (session.liveStore.getState().status === 'AuthFailed') {
    await world.reconnectController(controller);
    await advanceClock(TWO_POLLS_MS);
  }
}

async function checkScreenMatchesController(world: ModelWorld, screen: ModelScreen): Promise<void> {
  await waitForTwoPolls(world, screen);
  const { status, sensors, commandStates } = screen.session.liveStore.getState();
  expect(status).toBe('Online');
  expect(sensors.map((sensor) => isOutdated(sensor, Date.now()))).toEqual([false]);
  expect([...commandStates.values()].filter(({ phase }) => /pending|unknown|released/.test(phase))).toEqual(
    [],
  );
  if (world.sequence.collection === 'profiles') {
    // Profiles are not polled. The app refetches them once a minute.
    screen.refetchList();
    await advanceClock(0);
  }
  expect(screen.readFacts()).toEqual(screen.controller.readFacts());
}

/** The first save may report a conflict, which the second one resolves. */
async function checkDraftIsSaved(world: ModelWorld): Promise<void> {
  const { editor } = world.records;
  if (!editor) {
    return;
  }
  const { screen, name, revision } = editor;
  if (screen !== world.phone.activeScreen) {
    await waitForTwoPolls(world, screen);
  }
  for (let attemptCount = 0; attemptCount < 2; attemptCount += 1) {
    world.startAction(world.records.saveDraft());
    await advanceClock(WAIT_STEP_MS);
  }
  expect(screen.controller.readFacts().get(getRecordSubject(name))).toBe(`${revision}`);
  expect(world.records.editor === null).toBe(true);
}

function checkRemovedControllers({ controllers, phone }: ModelWorld): void {
  const { keyValueStore, tokenStore } = phone.services;
  for (const { id } of controllers.filter((controller) => !phone.screens.has(controller.id))) {
    const queries = phone.runtime.queryClient.getQueriesData({ queryKey: [id] });
    expect(queries.filter(([, data]) => data !== undefined)).toEqual([]);
    expect([...keyValueStore.entries.keys()]).not.toContain(`cache:${id}`);
    expect([...tokenStore.entries.keys()]).not.toContain(id);
  }
}

/** Checks the invariants that hold once the faults stop. */
export async function checkRecovery(world: ModelWorld): Promise<void> {
  await stopFaults(world);
  if (world.phone.activeScreen) {
    await checkScreenMatchesController(world, world.phone.activeScreen);
  }
  await checkDraftIsSaved(world);
  checkRemovedControllers(world);
}
