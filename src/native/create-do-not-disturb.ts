import { DeviceSupport } from '@saylight/audio-engine';

import type { DoNotDisturb } from '../alerts/alert-services';

export function createDoNotDisturb(): DoNotDisturb {
  return {
    getStatus: () => DeviceSupport.getDoNotDisturbStatus(),
    openSettings: () => DeviceSupport.openDoNotDisturbSettings(),
  };
}
