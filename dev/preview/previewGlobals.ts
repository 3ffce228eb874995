import type { LifecycleState } from '../../src/platform/device';
import type { FakeSettings } from './fakeSettings';

export interface PreviewLaunchOptions {
  fakeSettings: FakeSettings;
  fontScale: number;
}

declare global {
  interface Window {
    /** Set by the browser harness before the bundle runs. */
    previewLaunchOptions?: PreviewLaunchOptions;
    /** Controls the fakes from the browser harness or the developer console. */
    preview: {
      configureFakes(settings: FakeSettings): void;
      setLifecycleState(state: LifecycleState): void;
    };
  }
}
