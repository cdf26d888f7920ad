import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../services/device';

export function createScreenReader(): ScreenReader {
  return {
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
