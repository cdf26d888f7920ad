import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../services/key-value-store';

export function createKeyValueStore(): KeyValueStore {
  return createAsyncStorage('saylight');
}
