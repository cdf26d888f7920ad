import { clsx } from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { selectPartialRuns } from '../../../features/captions/caption-selectors';
import type { Paragraph } from '../../../features/transcripts/paragraphs';
import type {
  Segment,
  Session,
} from '../../../features/transcripts/transcript-records';
import { formatDate } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { isRightToLeft } from '../../../text/text-direction';
import { PressableBubble } from './PressableBubble';
import { FinalSentence, PartialSentence } from './Sentences';
import { SpeakerName } from './SpeakerName';
import { getPartialRunIndex } from './tail-items';
import { useTurnAppearance } from './use-turn-appearance';

/** Which sheet a gesture on a bubble opens, and for which segment. */
export interface SheetRequest {
  sheet: 'options' | 'whoIsThis';
  segmentId: string;
  paragraphSegmentIds: string[];
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});

function BookmarkLine({
  segment,
  isOwn,
}: {
  segment: Segment;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const color = isOwn ? 'onPrimary' : 'text';
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Icon icon={Bookmark} color={color} size={18} isFilled />
      <AppText variant="status" color={color} className="shrink">
        {segment.note ?? t('transcript.bookmarked')}
      </AppText>
    </View>
  );
}

export interface ParagraphBubbleProps {
  session: Session;
  paragraph: Paragraph;
  /** Whether the next paragraph belongs to the same turn, and so to the same bubble. */
  isContinued: boolean;
  onRequestSheet(request: SheetRequest): void;
}

/** A turn's bubble, or one paragraph's section of it. A tap opens the options of the sentence under the finger. */
export function ParagraphBubble({
  session,
  paragraph,
  isContinued,
  onRequestSheet,
}: ParagraphBubbleProps): ReactElement {
  const { segments, isTurnStart, isAfterGap, isTyped } = paragraph;
  const appearance = useTurnAppearance(session.id, paragraph);
  const { isOwn, captionSizePt, backgroundColor, borderColor, borderWidth } =
    appearance;
  const finalSegments = segments.filter(
    segment => getPartialRunIndex(segment) === null,
  );
  const paragraphSegmentIds = finalSegments.map(({ id }) => id);
  const viewsBySegmentId = useRef(new Map<string, unknown>()).current;
  const firstRunIndex = getPartialRunIndex(segments[0]);
  const isTextRightToLeft = useAppSelector(state =>
    isRightToLeft(
      firstRunIndex === null
        ? segments[0].text
        : selectPartialRuns(state)[firstRunIndex]?.text ?? '',
    ),
  );

  function requestSheet(
    sheet: SheetRequest['sheet'],
    event?: GestureResponderEvent,
  ): void {
    const segmentId =
      paragraphSegmentIds.find(
        id => event !== undefined && viewsBySegmentId.get(id) === event.target,
      ) ?? paragraphSegmentIds[0];
    onRequestSheet({ sheet, segmentId, paragraphSegmentIds });
  }

  const frameProps = {
    testID: 'caption-bubble',
    className: clsx(
      'max-w-full px-4 pb-2 pt-1.5',
      isTurnStart && !isContinued && (isOwn ? 'self-end' : 'self-start'),
      isTurnStart ? 'rounded-t-bubble' : 'rounded-t-none',
      !isContinued &&
        (isOwn
          ? 'rounded-bl-bubble rounded-br'
          : 'rounded-bl rounded-br-bubble'),
    ),
    style: {
      backgroundColor,
      borderColor,
      borderWidth,
      borderTopWidth: isTurnStart ? borderWidth : 0,
      borderBottomWidth: isContinued ? 0 : borderWidth,
    },
  };
  const content = (
    <>
      {isTurnStart && (
        <SpeakerName
          testID="speaker-label"
          appearance={appearance}
          time={
            isAfterGap
              ? formatDate(
                  Date.parse(session.startedAt) + segments[0].startMs,
                  'time',
                )
              : undefined
          }
        />
      )}
      <AppText
        testID="caption-paragraph"
        sizePt={captionSizePt}
        color={isOwn ? 'onPrimary' : 'text'}
        // The default strategy on Android balances all lines again for each new word.
        textBreakStrategy="simple"
        style={isTextRightToLeft && styles.rightToLeft}
      >
        {segments.map((segment, index) => {
          const runIndex = getPartialRunIndex(segment);
          return (
            <Fragment key={segment.id}>
              {index > 0 && ' '}
              {runIndex === null ? (
                <FinalSentence
                  ref={view => {
                    viewsBySegmentId.set(segment.id, view);
                    return () => {
                      viewsBySegmentId.delete(segment.id);
                    };
                  }}
                  segment={segment}
                />
              ) : (
                <PartialSentence
                  runIndex={runIndex}
                  sizePt={captionSizePt}
                  isOnPrimary={isOwn}
                />
              )}
            </Fragment>
          );
        })}
      </AppText>
      {finalSegments
        .filter(({ isBookmarked }) => isBookmarked)
        .map(segment => (
          <BookmarkLine key={segment.id} segment={segment} isOwn={isOwn} />
        ))}
    </>
  );

  return (
    <View className={clsx(isOwn && 'pl-8')}>
      {finalSegments.length === 0 ? (
        <View {...frameProps}>{content}</View>
      ) : (
        <PressableBubble
          {...frameProps}
          isLongPressEnabled={!isTyped}
          onPress={event => requestSheet('options', event)}
          onLongPress={() => requestSheet('whoIsThis')}
        >
          {content}
        </PressableBubble>
      )}
    </View>
  );
}
