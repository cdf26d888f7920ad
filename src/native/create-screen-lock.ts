import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { AppLifecycle, ScreenLock } from '../services/device';

export function createScreenLock(appLifecycle: AppLifecycle): ScreenLock {
  let isKeptAwake = false;

  // Android keeps the flag on the activity's window, and a new activity lacks it.
  appLifecycle.on('foregroundChanged', isForeground => {
    if (isForeground && isKeptAwake) {
      activateKeepAwake();
    }
  });

  return {
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
