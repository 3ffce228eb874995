import type { KeyValueStore } from '../../src/platform/storage';
import { FakeStorage } from './FakeStorage';

export class FakeKeyValueStore extends FakeStorage implements KeyValueStore {
  async getItem(key: string): Promise<string | null> {
    return this.readEntry(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeEntry(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.writeEntry(key, null);
  }
}
