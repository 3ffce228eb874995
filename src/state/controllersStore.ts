import { SystemZone } from 'luxon';
import * as yup from 'yup';

import { LOCATIONS, type ControllerChanges, type SavedController } from '../domain/controller';
import { PHASES } from '../domain/profiles/profile';
import { findSupportedZoneName } from '../domain/timeZone';
import type { KeyValueStore } from '../platform/storage';
import { createPersistedStore, type PersistedStore } from './storage/persistedStore';
import { readVersionedItem } from './storage/versionedItem';

export interface ControllersState {
  controllers: SavedController[];
  activeControllerId: string | null;
}

export type ControllersStore = PersistedStore<ControllersState>;

const STORAGE_KEY = 'controllers';

const nullableText = yup.string().nullable().defined();
const nullableNumber = yup.number().nullable().defined();

const addressSchema = yup.object({
  protocol: yup
    .string()
    .oneOf(['http', 'https'] as const)
    .required(),
  host: yup.string().required(),
  port: yup.number().required(),
});

const profileObservationSchema = yup.object({
  targetsSignature: nullableText,
  targetsChangedAtMs: nullableNumber,
  phase: yup.string().oneOf(PHASES).nullable().defined(),
  phaseStartDate: nullableText,
});

const controllerSchema = yup.object({
  id: yup.string().required(),
  name: yup.string().required(),
  firmwareVersion: yup.string().defined(),
  homeAddress: addressSchema.required(),
  remoteAddress: addressSchema.nullable().defined(),
  location: yup.string().oneOf(LOCATIONS).required(),
  timeZone: yup.string().required(),
  primaryTemperatureSensorId: nullableText,
  primaryHumiditySensorId: nullableText,
  leafOffsetC: nullableNumber,
  profileObservation: profileObservationSchema.nullable().defined(),
  lastVisitAtMs: nullableNumber,
});

const stateSchema = yup.object({
  controllers: yup.array(controllerSchema).required(),
  activeControllerId: nullableText,
});

/** Replaces the values that match the schema but cannot be shown, so that they cost no pairing. */
function normalizeState(state: ControllersState): ControllersState {
  const activeController = findController(state, state.activeControllerId) ?? state.controllers[0];
  return {
    controllers: state.controllers.map((controller) => ({
      ...controller,
      timeZone: findSupportedZoneName(controller.timeZone) ?? SystemZone.instance.name,
    })),
    activeControllerId: activeController?.id ?? null,
  };
}

/** Rejects with a `StorageReadError` when the stored state is unreadable. */
export async function openControllersStore(storage: KeyValueStore): Promise<ControllersStore> {
  const storedState = await readVersionedItem<ControllersState>(storage, STORAGE_KEY, stateSchema);
  const state = normalizeState(storedState ?? { controllers: [], activeControllerId: null });
  return createPersistedStore(storage, STORAGE_KEY, state);
}

export function findController(
  { controllers }: ControllersState,
  id: string | null,
): SavedController | undefined {
  return controllers.find((controller) => controller.id === id);
}

export function omitController(state: ControllersState, id: string): ControllersState {
  const controllers = state.controllers.filter((controller) => controller.id !== id);
  const wasActive = state.activeControllerId === id;
  return {
    controllers,
    activeControllerId: wasActive ? (controllers[0]?.id ?? null) : state.activeControllerId,
  };
}

/** Does nothing when the controller has been removed. */
export function updateController(
  store: ControllersStore,
  id: string,
  getChanges: (controller: SavedController) => ControllerChanges,
): Promise<void> {
  return store.saveState((state) => ({
    ...state,
    controllers: state.controllers.map((controller) =>
      controller.id === id ? { ...controller, ...getChanges(controller) } : controller,
    ),
  }));
}

export function setActiveController(store: ControllersStore, id: string): Promise<void> {
  return store.saveState((state) =>
    findController(state, id) ? { ...state, activeControllerId: id } : state,
  );
}
