import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    speechRecognition: 'granted',
    notifications: 'granted',
  };
  /** The permissions whose system prompt the user answers with "Don't allow". */
  namesToDeny: PermissionName[] = [];
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'requestable') {
      this.statuses[name] = this.namesToDeny.includes(name)
        ? 'blocked'
        : 'granted';
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
