import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from '../services/secret-store';

export function createSecretStore(
  itemName: 'voice-profile' | 'people',
): SecretStore {
  const service = `app.saylight.${itemName}`;
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      const result = await setGenericPassword(itemName, secret, {
        service,
        // Captions read the item while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item ${service}.`);
      }
    },

    async deleteSecret() {
      await resetGenericPassword({ service });
    },
  };
}
