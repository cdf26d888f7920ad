import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { isEmergencyType } from '../../../features/alerts/sound-rules';
import type { SoundTag } from '../../../features/transcripts/transcript-records';

interface SoundTagLineProps {
  tag: SoundTag;
  className: string;
}

export function SoundTagLine({
  tag,
  className,
}: SoundTagLineProps): ReactElement {
  const { t } = useTranslation();
  const sound = getSoundLabel(tag);
  const color = isEmergencyType(tag.type) ? 'dangerText' : 'textMuted';
  return (
    <View
      testID="sound-tag"
      accessible
      role="img"
      aria-label={t('transcript.soundTag', { sound })}
      className={clsx('flex-row items-center gap-1.5', className)}
    >
      <Icon icon={getSoundIcon(tag)} color={color} size={20} />
      <AppText variant="status" color={color} className="shrink">
        {sound}
      </AppText>
    </View>
  );
}
