import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from '../services/secret-store';

const SERVICE_NAME = 'app.saylight.voice-profile';

export function createSecretStore(): SecretStore {
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service: SERVICE_NAME });
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      const result = await setGenericPassword('voice-profile', secret, {
        service: SERVICE_NAME,
        // Captions read the item while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item ${SERVICE_NAME}.`);
      }
    },

    async deleteSecret() {
      await resetGenericPassword({ service: SERVICE_NAME });
    },
  };
}
