import { z } from 'zod';
import type { KeyValueStore } from '../services/key-value-store';

/** One JSON object in the key-value store. */
export interface StoredSettings<Settings> {
  key: string;
  /** Gives every field a default with `.catch()`, so an invalid one resets alone. */
  schema: z.ZodType<Settings>;
}

/** Resolves to the defaults for absent or invalid JSON. Rejects if the store cannot be read. */
export async function readSettings<Settings>(
  keyValueStore: KeyValueStore,
  { key, schema }: StoredSettings<Settings>,
): Promise<Settings> {
  const json = await keyValueStore.getItem(key);
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      return schema.parse({});
    }
    throw error;
  }
}
