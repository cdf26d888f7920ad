import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';

import type { AppLifecycle, AppLifecycleEvents } from '../services/device';

export function createAppLifecycle(): AppLifecycle {
  const emitter = createNanoEvents<AppLifecycleEvents>();
  // An `inactive` iOS app is still visible, as behind a permission prompt.
  let isForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', state => {
    const wasForeground = isForeground;
    isForeground = state !== 'background';
    if (isForeground !== wasForeground) {
      emitter.emit('foregroundChanged', isForeground);
    }
  });

  return {
    on: (event, listener) => emitter.on(event, listener),
    isForeground: () => isForeground,
  };
}
