import type { FakeServices } from './fakes/fake-services';

/** Sets the statuses of a new installation. */
export function resetPermissions({
  permissions,
  deviceInfo,
}: FakeServices): void {
  permissions.statuses = {
    microphone: 'requestable',
    speechRecognition:
      deviceInfo.platform === 'ios' ? 'requestable' : 'granted',
    notifications: 'requestable',
  };
}
