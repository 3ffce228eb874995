import type { Phase } from './profiles/profile';
import type { IsoDate } from './time';

export interface ControllerAddress {
  protocol: 'http' | 'https';
  host: string;
  port: number;
}

export const LOCATIONS = ['Home', 'Away'] as const;
export type Location = (typeof LOCATIONS)[number];

/** What the phone has seen of the controller's active profile. */
export interface ProfileObservation {
  /** Identifies the schedule and targets. Null when no profile was active. */
  targetsSignature: string | null;
  /** When the phone saw `targetsSignature` change. Earlier history is not scored. */
  targetsChangedAtMs: number | null;
  phase: Phase | null;
  /** Null when the phase was already running at pairing and the grower has not set a date. */
  phaseStartDate: IsoDate | null;
}

export interface SavedController {
  /** The device serial. */
  id: string;
  name: string;
  firmwareVersion: string;
  homeAddress: ControllerAddress;
  remoteAddress: ControllerAddress | null;
  location: Location;
  timeZone: string;
  primaryTemperatureSensorId: string | null;
  primaryHumiditySensorId: string | null;
  leafOffsetC: number | null;
  profileObservation: ProfileObservation | null;
  lastVisitAtMs: number | null;
}

export type ControllerChanges = Partial<Omit<SavedController, 'id'>>;

/** Returns the record of a controller that has just been paired. */
export function createSavedController(
  fields: Pick<SavedController, 'id' | 'name' | 'firmwareVersion' | 'homeAddress' | 'timeZone'>,
): SavedController {
  return {
    ...fields,
    remoteAddress: null,
    location: 'Home',
    primaryTemperatureSensorId: null,
    primaryHumiditySensorId: null,
    leafOffsetC: null,
    profileObservation: null,
    lastVisitAtMs: null,
  };
}

export function getCurrentAddress({
  location,
  homeAddress,
  remoteAddress,
}: SavedController): ControllerAddress {
  return location === 'Away' && remoteAddress ? remoteAddress : homeAddress;
}
