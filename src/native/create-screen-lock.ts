import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';

import type { ScreenLock } from '../services/device';

export function createScreenLock(): ScreenLock {
  let isKeptAwake = false;

  // Android keeps the flag on the activity's window, and a new activity lacks it.
  AppState.addEventListener('change', state => {
    if (state === 'active' && isKeptAwake) {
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
