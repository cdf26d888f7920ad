import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { isEmergencyType } from '../../../features/alerts/sound-rules';
import { formatDate } from '../../../i18n/format';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import type {
  Segment,
  SoundTag,
  TranscriptEntry,
} from '../../../features/transcripts/transcript-records';
import { useAppSelector } from '../../../store/hooks';
import type { TextRange } from '../../../text/text-matches';
import { getSegmentLabel } from '../../../features/transcripts/segment-label';
import { selectSpeaker } from '../../../features/transcripts/transcripts-slice';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getSoundIcon } from '../../../features/alerts/sound-icons';
import { Touchable } from '../../../components/Touchable';
import { Bubble, getBubbleAlignment } from './Bubble';
import { CaptionText } from './CaptionText';

interface SegmentRowProps {
  sessionId: string;
  sessionStartEpochMs: number;
  findHighlights(text: string): TextRange[];
  onPress(segment: Segment): void;
  /** Without it, a long press selects text. */
  onLongPress?(segment: Segment): void;
}

function SegmentRow({
  segment,
  sessionId,
  sessionStartEpochMs,
  findHighlights,
  onPress,
  onLongPress,
}: SegmentRowProps & { segment: Segment }): ReactElement {
  const { t } = useTranslation();
  const sizePt = useAppSelector(selectCaptionSizePt);
  const speaker = useAppSelector(state =>
    selectSpeaker(state, sessionId, segment.speakerId),
  );
  const { text, isTyped, isBookmarked } = segment;
  const isOwn = isTyped || speaker?.isUser === true;
  const label = getSegmentLabel(segment, speaker);
  const time = formatDate(sessionStartEpochMs + segment.startMs, 'time');

  return (
    <Touchable
      role="button"
      testID="caption-bubble"
      accessibilityHint={`${time}. ${t('transcript.bubbleHint')}`}
      className={getBubbleAlignment(isOwn)}
      onPress={() => onPress(segment)}
      onLongPress={() => onLongPress?.(segment)}
    >
      <Bubble
        label={label}
        speaker={speaker}
        isOwn={isOwn}
        time={time}
        isTyped={isTyped}
        isBookmarked={isBookmarked}
        hasOptions
      >
        <CaptionText
          text={text}
          sizePt={sizePt}
          highlights={findHighlights(text)}
          isOnPrimary={isOwn}
          isSelectable={onLongPress === undefined}
        />
      </Bubble>
    </Touchable>
  );
}

function SoundTagRow({ tag }: { tag: SoundTag }): ReactElement {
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
      <AppText variant="compactLabel" color={color} className="shrink">
        {sound}
      </AppText>
    </View>
  );
}

/** One item of a live or saved transcript. Its callbacks must be stable, or every row re-renders. */
export const TranscriptRow = memo(
  ({ entry, ...rowProps }: SegmentRowProps & { entry: TranscriptEntry }) => (
    <View className="px-4 pb-2.5">
      {entry.kind === 'segment' ? (
        <SegmentRow segment={entry} {...rowProps} />
      ) : (
        <SoundTagRow tag={entry} />
      )}
    </View>
  ),
);
