import type { SoundType } from '../../audio/sounds/sound-classifier';
import type { SoundCategory } from '../../services/vibration-patterns';

export const SOUND_CATEGORIES: Record<SoundType, SoundCategory> = {
  fire_alarm: 'alarm',
  smoke_detector: 'alarm',
  carbon_monoxide: 'alarm',
  siren: 'siren',
  doorbell: 'door',
  knock: 'door',
  baby_cry: 'baby',
  phone_ring: 'ringing',
  timer: 'ringing',
  dog_bark: 'other',
  water_running: 'other',
  car_horn: 'other',
};
