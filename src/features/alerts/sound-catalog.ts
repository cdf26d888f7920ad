import type { SoundType } from '../../audio/sounds/sound-classifier';
import type { SoundCategory } from '../../services/vibration-patterns';
import type { Accent } from '../../theme/palettes';
import { isCustomSoundId, type SoundId } from './sound';
import type { SoundIconName } from './sound-icons';

export type SoundGroup = 'emergency' | 'custom' | 'home' | 'other';

export interface SoundDefinition {
  /** A name instead of a component, so that Node tools can import the catalog. */
  icon: SoundIconName;
  color: Accent;
  group: SoundGroup;
  /** `emergency` is time-sensitive and flashes by default. `alarm` also persists until acknowledged. */
  urgency: 'alarm' | 'emergency' | 'ordinary';
  vibration: SoundCategory;
  isEnabledByDefault: boolean;
  /** Names the text `alerts.advice.<advice>`. */
  advice?: 'fire' | 'gas' | 'battery';
  /** Replaces the usual cooldown. */
  cooldownMs?: number;
}

const ALARM = {
  color: 'red',
  group: 'emergency',
  urgency: 'alarm',
  vibration: 'alarm',
  isEnabledByDefault: true,
} as const;
const HOME = {
  group: 'home',
  urgency: 'ordinary',
  isEnabledByDefault: true,
} as const;
const OTHER = { ...HOME, group: 'other', vibration: 'other' } as const;

/** In display order. The name of a sound is the text `alerts.soundTypes.<type>`. */
export const SOUND_CATALOG: Record<SoundType, SoundDefinition> = {
  fire_alarm: { ...ALARM, icon: 'flame', advice: 'fire' },
  smoke_detector: { ...ALARM, icon: 'smokeAlarm', advice: 'fire' },
  carbon_monoxide: { ...ALARM, icon: 'gas', advice: 'gas' },
  // Sirens are common in a city, so they do not persist.
  siren: { ...ALARM, icon: 'siren', urgency: 'emergency', vibration: 'siren' },
  baby_cry: { ...HOME, icon: 'baby', color: 'pink', vibration: 'baby' },
  doorbell: { ...HOME, icon: 'bell', color: 'blue', vibration: 'door' },
  knock: { ...HOME, icon: 'door', color: 'blue', vibration: 'door' },
  phone_ring: { ...HOME, icon: 'phone', color: 'green', vibration: 'ringing' },
  timer: { ...HOME, icon: 'timer', color: 'green', vibration: 'ringing' },
  smoke_alarm_battery: {
    ...HOME,
    icon: 'battery',
    color: 'orange',
    vibration: 'other',
    advice: 'battery',
    // It chirps every minute for days.
    cooldownMs: 3_600_000,
  },
  dog_bark: { ...OTHER, icon: 'dog', color: 'orange' },
  water_running: {
    ...OTHER,
    icon: 'water',
    color: 'blue',
    isEnabledByDefault: false,
  },
  car_horn: {
    ...OTHER,
    icon: 'car',
    color: 'orange',
    isEnabledByDefault: false,
  },
};

const CUSTOM_SOUND_DEFINITION: SoundDefinition = {
  icon: 'waveform',
  color: 'purple',
  group: 'custom',
  urgency: 'ordinary',
  vibration: 'custom',
  isEnabledByDefault: true,
};

export function getSoundDefinition(type: SoundId): SoundDefinition {
  return isCustomSoundId(type) ? CUSTOM_SOUND_DEFINITION : SOUND_CATALOG[type];
}
