import { z } from 'zod';
import type { Diagnostics } from '../services/diagnostics/diagnostics';
import type { KeyValueStore } from '../services/key-value-store';

/** One JSON object in the key-value store. */
export interface StoredSettings<Settings> {
  key: string;
  /** Gives every field a default with `.catch()`, so an invalid one resets alone. */
  schema: z.ZodType<Settings>;
}

interface SettingsServices {
  keyValueStore: KeyValueStore;
  diagnostics: Diagnostics;
}

/** Resolves to the defaults for absent or invalid JSON, and records the latter. Rejects if the store cannot be read. */
export async function readSettings<Settings>(
  { keyValueStore, diagnostics }: SettingsServices,
  { key, schema }: StoredSettings<Settings>,
): Promise<Settings> {
  const json = await keyValueStore.getItem(key);
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      diagnostics.recordError('settings.invalidJson', error);
      return schema.parse({});
    }
    throw error;
  }
}
