import type { TokenStore } from '../../src/platform/storage';
import { FakeStorage } from './FakeStorage';

/** The keys of `entries` are controller serials. */
export class FakeTokenStore extends FakeStorage implements TokenStore {
  async getToken(serial: string): Promise<string | null> {
    return this.readEntry(serial);
  }

  async setToken(serial: string, token: string): Promise<void> {
    this.writeEntry(serial, token);
  }

  async deleteToken(serial: string): Promise<void> {
    this.writeEntry(serial, null);
  }

  async deleteAllTokens(): Promise<void> {
    for (const serial of [...this.entries.keys()]) {
      this.writeEntry(serial, null);
    }
  }
}
