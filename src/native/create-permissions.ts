import type {
  Permission,
  PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PlatformName } from '../services/device';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

interface PermissionCalls {
  checkStatus(): Promise<LibraryStatus>;
  requestStatus(): Promise<LibraryStatus>;
}

// Android reports `blocked` only from a request; its check says `denied`.
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function createCalls(permission: Permission): PermissionCalls {
  return {
    checkStatus: () => check(permission),
    requestStatus: () => request(permission),
  };
}

const notifications: PermissionCalls = {
  checkStatus: async () => (await checkNotifications()).status,
  requestStatus: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
};

const CALLS: Record<PlatformName, Record<PermissionName, PermissionCalls>> = {
  ios: {
    microphone: createCalls(PERMISSIONS.IOS.MICROPHONE),
    speechRecognition: createCalls(PERMISSIONS.IOS.SPEECH_RECOGNITION),
    notifications,
  },
  android: {
    microphone: createCalls(PERMISSIONS.ANDROID.RECORD_AUDIO),
    speechRecognition: {
      checkStatus: async () => 'granted',
      requestStatus: async () => 'granted',
    },
    notifications,
  },
};

export function createPermissions(platform: PlatformName): Permissions {
  const calls = CALLS[platform];

  return {
    getStatus: async name => STATUSES[await calls[name].checkStatus()],
    requestPermission: async name =>
      STATUSES[await calls[name].requestStatus()],
    openSettings: () => openSettings('application'),
  };
}
