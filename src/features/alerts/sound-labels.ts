import { t } from '../../i18n';
import { isCustomSoundId, type Sound } from './sound';

export function getSoundLabel({ type, customName }: Sound): string {
  return isCustomSoundId(type)
    ? customName ?? t('alerts.unnamedSound')
    : t(`alerts.soundTypes.${type}`);
}
