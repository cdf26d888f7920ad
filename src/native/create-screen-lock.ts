import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';

import type { KeepAwakeHolder, ScreenLock } from '../services/device';

export function createScreenLock(): ScreenLock {
  const holders = new Set<KeepAwakeHolder>();

  // Android keeps the flag on the activity's window, and a new activity lacks it.
  AppState.addEventListener('change', state => {
    if (state === 'active' && holders.size > 0) {
      activateKeepAwake();
    }
  });

  return {
    setKeepAwake(holder, isEnabled) {
      if (isEnabled) {
        holders.add(holder);
      } else {
        holders.delete(holder);
      }
      if (holders.size > 0) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
