import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { isEmergencyType } from '../../../features/alerts/sound-rules';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import type { SoundTag } from '../../../features/transcripts/transcript-records';
import { ParagraphBubble, type ParagraphBubbleProps } from './ParagraphBubble';

function SoundTagLine({ tag }: { tag: SoundTag }): ReactElement {
  const { t } = useTranslation();
  const sound = getSoundLabel(tag);
  const color = isEmergencyType(tag.type) ? 'dangerText' : 'textMuted';
  return (
    <View
      testID="sound-tag"
      accessible
      role="img"
      aria-label={t('transcript.soundTag', { sound })}
      className="flex-row items-center justify-center gap-1.5"
    >
      <Icon icon={getSoundIcon(tag)} color={color} size={20} />
      <AppText variant="status" color={color} className="shrink">
        {sound}
      </AppText>
    </View>
  );
}

type CaptionRowProps = Omit<ParagraphBubbleProps, 'paragraph'> & {
  item: TranscriptItem;
};

/** `onRequestSheet` must be stable, or every row renders again. */
export const CaptionRow = memo(({ item, ...bubbleProps }: CaptionRowProps) => (
  <View className={clsx('px-3', !bubbleProps.isContinued && 'pb-2')}>
    {item.kind === 'paragraph' ? (
      <ParagraphBubble paragraph={item} {...bubbleProps} />
    ) : (
      <SoundTagLine tag={item} />
    )}
  </View>
));
