import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconComponent } from '../../../components/Icon';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { useTheme } from '../../../theme/theme-context';
import { SpeakerName } from '../../listen/captions/SpeakerName';
import { createTurnAppearance } from '../../listen/captions/use-turn-appearance';
import { useTranslation } from 'react-i18next';
import type { SoundType } from '../../../audio/sounds/sound-classifier';

const CAPTION_SIZE_PT = 26;

/** An icon on the accent color, inside two fading rings. */
export function GlowingIcon({ icon }: { icon: IconComponent }): ReactElement {
  return (
    <View className="h-44 w-44 items-center justify-center self-center">
      <View className="absolute inset-0 rounded-full bg-primary opacity-10" />
      <View className="absolute inset-[18px] rounded-full bg-primary opacity-20" />
      <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-primary">
        <Icon icon={icon} color="onPrimary" size={52} />
      </View>
    </View>
  );
}

interface WaveformProps {
  /** One unique height per bar. */
  heightsPt: number[];
  isMuted?: boolean;
}

export function Waveform({
  heightsPt,
  isMuted = false,
}: WaveformProps): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {heightsPt.map(height => (
        <View
          key={height}
          className={clsx(
            'w-1.5 rounded-full',
            isMuted ? 'bg-control-border' : 'bg-primary',
          )}
          style={{ height }}
        />
      ))}
    </View>
  );
}

interface SampleBubbleProps {
  text: string;
  isOwn?: boolean;
  isPartial?: boolean;
}

export function SampleBubble({
  text,
  isOwn = false,
  isPartial = false,
}: SampleBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const label = isOwn
    ? t('transcript.you')
    : t('transcript.numberedSpeaker', { number: 2 });
  const appearance = createTurnAppearance(
    palette,
    label,
    isOwn ? null : 'orange',
    CAPTION_SIZE_PT,
  );
  const { backgroundColor, borderColor, borderWidth } = appearance;
  return (
    <View
      className={clsx(
        'max-w-[94%] rounded-bubble px-4 pb-2 pt-1.5',
        isOwn ? 'self-end rounded-br' : 'self-start rounded-bl',
      )}
      style={{ backgroundColor, borderColor, borderWidth }}
    >
      <SpeakerName testID="sample-speaker-label" appearance={appearance} />
      <AppText
        sizePt={CAPTION_SIZE_PT}
        weight={isPartial ? 'italic' : 'regular'}
        color={isOwn ? 'onPrimary' : 'text'}
      >
        {text}
      </AppText>
    </View>
  );
}

interface SoundCardProps {
  type: SoundType;
  isEmergency?: boolean;
  className?: string;
}

export function SoundCard({
  type,
  isEmergency = false,
  className,
}: SoundCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className={clsx('flex-row items-center gap-3 p-3', className)}>
      <View
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-full',
          isEmergency ? 'bg-danger' : 'bg-primary',
        )}
      >
        <Icon
          icon={getSoundIcon({ type })}
          color={isEmergency ? 'onDanger' : 'onPrimary'}
          size={30}
        />
      </View>
      <View className="flex-1">
        <AppText variant="heading">{t(`alerts.soundTypes.${type}`)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t('onboarding.illustrations.now')}
        </AppText>
      </View>
    </Card>
  );
}
