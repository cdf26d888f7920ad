import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import { SoundTagLine } from '../../transcript/components/SoundTagLine';
import { ParagraphBubble, type ParagraphBubbleProps } from './ParagraphBubble';

type CaptionRowProps = Omit<ParagraphBubbleProps, 'paragraph'> & {
  item: TranscriptItem;
};

/** `onRequestSheet` must be stable, or every row renders again. */
export const CaptionRow = memo(({ item, ...bubbleProps }: CaptionRowProps) => (
  <View className={clsx('px-3', !bubbleProps.isContinued && 'pb-2')}>
    {item.kind === 'paragraph' ? (
      <ParagraphBubble paragraph={item} {...bubbleProps} />
    ) : (
      <SoundTagLine tag={item} className="justify-center" />
    )}
  </View>
));
