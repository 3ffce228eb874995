import type { StoreApi } from 'zustand';

export interface Activity {
  /** Also true while a system dialog covers the app. */
  isForeground: boolean;
  isLocked: boolean;
}

export type ActivityStore = StoreApi<Activity>;

/** Returns whether the app may talk to controllers. */
export function isAppActive({ isForeground, isLocked }: Activity): boolean {
  return isForeground && !isLocked;
}
