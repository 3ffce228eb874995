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

  async deleteTokensExcept(keptSerials: string[]): Promise<string[]> {
    const serials = [...this.entries.keys()].filter((serial) => !keptSerials.includes(serial));
    serials.forEach((serial) => this.writeEntry(serial, null));
    return serials;
  }
}
