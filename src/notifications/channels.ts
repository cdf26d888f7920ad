import { t } from '../i18n';
import type {
  ChannelId,
  NotificationChannel,
} from '../services/alert-services';
import { VIBRATION_PATTERNS } from '../services/vibration-patterns';

/** Most important first. */
export const CHANNEL_IDS: ChannelId[] = [
  'alarm',
  'siren',
  'status',
  'baby',
  'door',
  'ringing',
  'custom',
  'other',
  'silent',
];

/** `silent` is included because it carries an emergency type whose vibration is off. */
export const BYPASSING_CHANNEL_IDS: ChannelId[] = [
  'alarm',
  'siren',
  'status',
  'silent',
];

export function createChannels(): NotificationChannel[] {
  return CHANNEL_IDS.map(id => ({
    id,
    name: t(`alerts.channels.${id}`),
    vibrationPattern: id === 'silent' ? null : VIBRATION_PATTERNS[id],
    shouldBypassDoNotDisturb: BYPASSING_CHANNEL_IDS.includes(id),
  }));
}
