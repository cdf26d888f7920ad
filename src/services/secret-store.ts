/** One keychain item that never leaves this device. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
