import { DeviceSupport } from '@saylight/audio-engine';

import type { DoNotDisturb } from '../services/alert-services';

export function createDoNotDisturb(): DoNotDisturb {
  return {
    getStatus: () => DeviceSupport.getDoNotDisturbStatus(),
    openSettings: () => DeviceSupport.openDoNotDisturbSettings(),
  };
}
