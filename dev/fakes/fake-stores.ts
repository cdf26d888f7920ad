import type { KeyValueStore } from '../../src/services/key-value-store';
import type { SecretStore } from '../../src/services/secret-store';

/** A plain object, or `localStorage` to survive a reload. */
export type StringRecord = Record<string, string | undefined>;

const SETTINGS_PREFIX = 'settings:';

export class FakeKeyValueStore implements KeyValueStore {
  isFull = false;
  shouldFailToRead = false;

  constructor(private readonly items: StringRecord) {}

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailToRead) {
      throw new Error(`getItem failed for key=${key}`);
    }
    return this.items[SETTINGS_PREFIX + key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`setItem failed for key=${key}: storage is full`);
    }
    this.items[SETTINGS_PREFIX + key] = value;
  }

  async clear(): Promise<void> {
    Object.keys(this.items)
      .filter(key => key.startsWith(SETTINGS_PREFIX))
      .forEach(key => delete this.items[key]);
    this.shouldFailToRead = false;
  }
}

export class FakeSecretStore implements SecretStore {
  shouldFailToRead = false;

  constructor(
    private readonly items: StringRecord,
    private readonly key = 'keychain',
  ) {}

  async readSecret(): Promise<string | null> {
    if (this.shouldFailToRead) {
      throw new Error(`readSecret failed for key=${this.key}`);
    }
    return this.items[this.key] ?? null;
  }

  async writeSecret(secret: string): Promise<void> {
    this.items[this.key] = secret;
  }

  async deleteSecret(): Promise<void> {
    delete this.items[this.key];
  }
}
