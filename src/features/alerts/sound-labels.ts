import type { SoundType } from '../../audio/sounds/sound-classifier';
import { t } from '../../i18n';

export function getSoundLabel(type: SoundType): string {
  return t(`alerts.soundTypes.${type}`);
}
