import { BackHandler } from 'react-native';
import type { BackButton } from '../services/device';

export function createBackButton(): BackButton {
  return {
    addHandler(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handler();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
