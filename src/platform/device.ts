import type { TemperatureUnit } from '../domain/temperature';

export interface Toaster {
  /** `title` must fit one line. Details belong on the screen. */
  showToast(title: string, kind: 'success' | 'error'): void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface FileSharer {
  /** Opens the system share sheet. Rejects when the file cannot be written or shared. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

export interface ScreenPrivacy {
  /** Hides the app's content from the app switcher. */
  setProtected(isProtected: boolean): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface Region {
  /** A BCP 47 tag. */
  locale: string;
  /** An IANA zone name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** An ISO 4217 code. */
  currency: string;
  temperatureUnit: TemperatureUnit;
}

export interface DeviceSettings {
  getRegion(): Region;
  openSystemSettings(): void;
}
