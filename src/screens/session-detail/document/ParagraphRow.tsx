import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { selectCaptionSizePt } from '../../../features/preferences/preferences-slice';
import { splitAtBookmarks } from '../../../features/transcripts/bookmarks';
import type { Paragraph } from '../../../features/transcripts/paragraphs';
import { getSegmentLabel } from '../../../features/transcripts/segment-label';
import type { Session } from '../../../features/transcripts/transcript-records';
import { selectSpeaker } from '../../../features/transcripts/transcripts-slice';
import { formatDate } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { SPEAKER_ACCENTS } from '../../../theme/palettes';
import { SentenceRun, type MatchProps } from './SentenceRun';

const MIN_NAME_SIZE_PT = 16;
const NAME_SIZE_RATIO = 0.6;

interface ParagraphHeadingProps {
  session: Session;
  paragraph: Paragraph;
  captionSizePt: number;
}

/** Every paragraph has one, because a search or the scrubber can open a long turn anywhere. */
function ParagraphHeading({
  session,
  paragraph,
  captionSizePt,
}: ParagraphHeadingProps): ReactElement {
  const { segments, speakerId, isTyped } = paragraph;
  const speaker = useAppSelector(state =>
    selectSpeaker(state, session.id, speakerId),
  );
  const label = getSegmentLabel(segments[0], speaker);
  const neutralColor = isTyped ? 'primaryText' : 'textMuted';
  const sizePt = Math.max(
    MIN_NAME_SIZE_PT,
    Math.round(captionSizePt * NAME_SIZE_RATIO),
  );
  return (
    <View className="flex-row flex-wrap gap-x-2 px-2">
      <AppText
        testID="speaker-label"
        aria-label={`${label}:`}
        weight="bold"
        sizePt={sizePt}
        color={
          speaker === null ? neutralColor : SPEAKER_ACCENTS[speaker.colorIndex]
        }
        className="shrink"
      >
        {label}
      </AppText>
      <AppText aria-hidden sizePt={sizePt} color="textMuted">
        {formatDate(
          Date.parse(session.startedAt) + segments[0].startMs,
          'time',
        )}
      </AppText>
    </View>
  );
}

interface ParagraphRowProps extends MatchProps {
  session: Session;
  paragraph: Paragraph;
  /** Receives the sentence under the finger, or else the first. */
  onPress(segmentId: string, paragraph: Paragraph): void;
}

export const ParagraphRow = memo(
  ({ session, paragraph, onPress, ...matchProps }: ParagraphRowProps) => {
    const { t } = useTranslation();
    const captionSizePt = useAppSelector(selectCaptionSizePt);
    const sentenceViews = useRef(new Map<string, unknown>()).current;
    const { segments } = paragraph;
    const time = formatDate(
      Date.parse(session.startedAt) + segments[0].startMs,
      'time',
    );

    function handlePress({ target }: GestureResponderEvent): void {
      const segment =
        segments.find(({ id }) => sentenceViews.get(id) === target) ??
        segments[0];
      onPress(segment.id, paragraph);
    }

    return (
      <Touchable
        role="button"
        testID="caption-bubble"
        accessibilityHint={`${time}. ${t('transcript.bubbleHint')}`}
        className="justify-center px-2 py-2"
        onPress={handlePress}
        // A long press selects text, and must not count as a tap.
        onLongPress={() => {}}
      >
        <ParagraphHeading
          session={session}
          paragraph={paragraph}
          captionSizePt={captionSizePt}
        />
        {splitAtBookmarks(segments).map(run => (
          <SentenceRun
            key={run[0].id}
            segments={run}
            sizePt={captionSizePt}
            sentenceViews={sentenceViews}
            {...matchProps}
          />
        ))}
      </Touchable>
    );
  },
);
