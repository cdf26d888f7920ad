import { DeviceSupport } from '@saylight/audio-engine';
import { Platform } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';

import type { DeviceInfo } from '../services/device';

export function createDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: DeviceSupport.getAppVersion(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getLanguageName: tag => DeviceSupport.getLanguageName(tag),
    uses24HourClock,
  };
}
