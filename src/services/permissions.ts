export const PERMISSION_NAMES = [
  'microphone',
  'speechRecognition',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `requestable`: the system may still prompt. `blocked`: only its settings can grant. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

/** Android has no speech-recognition permission and reports it as `granted`. */
export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
