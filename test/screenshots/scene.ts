import type { AppOptions } from '../browser/appOptions';
import type { AppSession } from '../browser/AppSession';

/** One state of one screen. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Omit<AppOptions, 'device' | 'fontScale'> {
  /** Unique and kebab-case. The output files are `<name>-light.png` and `<name>-dark.png`. */
  name: string;
  /** Brings the launched app into the state, and waits until that state is on screen. */
  prepareScreen(app: AppSession): Promise<void>;
}
