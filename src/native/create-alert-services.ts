import type { AlertServices } from '../services/alert-services';
import { createDoNotDisturb } from './create-do-not-disturb';
import { createHaptics } from './create-haptics';
import { createNotifier } from './create-notifier';

/**
 * Call it once, while the entry file is evaluated: it registers Notifee's
 * background event handler, which Android runs with no screen mounted.
 */
export function createAlertServices(): AlertServices {
  return {
    haptics: createHaptics(),
    notifier: createNotifier(),
    doNotDisturb: createDoNotDisturb(),
  };
}
