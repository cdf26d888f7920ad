import { AccessibilityInfo } from 'react-native';

import { runBestEffort } from '../services/best-effort';
import type { ScreenReader } from '../services/device';
import type { Diagnostics } from '../services/diagnostics/diagnostics';

export function createScreenReader(diagnostics: Diagnostics): ScreenReader {
  let isEnabled = false;
  function setIsEnabled(value: boolean): void {
    isEnabled = value;
  }
  AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
  runBestEffort(diagnostics, 'screenReader.queryFailed', async () =>
    setIsEnabled(await AccessibilityInfo.isScreenReaderEnabled()),
  );

  return {
    isEnabled: () => isEnabled,
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
