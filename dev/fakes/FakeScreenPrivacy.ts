import type { ScreenPrivacy } from '../../src/platform/device';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isProtected = false;
  /** Every value passed to `setProtected`, oldest first. */
  readonly changeLog: boolean[] = [];

  async setProtected(isProtected: boolean): Promise<void> {
    this.isProtected = isProtected;
    this.changeLog.push(isProtected);
  }
}
