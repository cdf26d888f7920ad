import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { TranscriptItem } from '../../../features/transcripts/paragraphs';
import type {
  Segment,
  Session,
} from '../../../features/transcripts/transcript-records';
import { formatDate } from '../../../i18n/format';
import { useTheme } from '../../../theme/theme-context';
import { createTimeline, findSegmentAt } from './timeline';

const THUMB_HEIGHT_PT = 36;
const THUMB_TEXT_SIZE_PT = 14;
const DOT_SIZE_PT = 12;
/** From the top and bottom edges to the ends of the track. */
const TRACK_INSET_PT = 26;
/** A touch this close to a bookmark goes to it. */
const SNAP_DISTANCE_PT = 12;
const SCREEN_READER_STEP = 0.05;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeScrubberProps {
  session: Session;
  items: TranscriptItem[];
  /** The start of the topmost visible row. */
  shownMs: number;
  onSelect(segmentId: string): void;
}

/** A vertical slider over the conversation's time, with a dot for each bookmark. */
export function TimeScrubber({
  session,
  items,
  shownMs,
  onSelect,
}: TimeScrubberProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const timeline = useMemo(() => createTimeline(items), [items]);
  const [trackHeightPt, setTrackHeightPt] = useState(0);
  const [draggedSegment, setDraggedSegment] = useState<Segment>();
  const trackPageY = useRef(0);
  const thumbMs = draggedSegment?.startMs ?? shownMs;
  const fraction = timeline.getFraction(thumbMs);
  const time = formatDate(Date.parse(session.startedAt) + thumbMs, 'time');
  const getCenterY = (timeMs: number) =>
    TRACK_INSET_PT + timeline.getFraction(timeMs) * trackHeightPt;

  function dragTo({ nativeEvent }: GestureResponderEvent): void {
    const segment = findSegmentAt(
      timeline,
      (nativeEvent.pageY - trackPageY.current) / trackHeightPt,
      SNAP_DISTANCE_PT / trackHeightPt,
    );
    if (segment !== undefined && segment !== draggedSegment) {
      setDraggedSegment(segment);
      onSelect(segment.id);
    }
  }

  function stepBy(step: number): void {
    const segment = findSegmentAt(timeline, fraction + step, 0);
    if (segment !== undefined) {
      onSelect(segment.id);
    }
  }

  return (
    <View
      testID="time-scrubber"
      accessible
      role="slider"
      aria-label={t('history.scrubber')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={time}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        stepBy(
          actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP,
        )
      }
      className="w-14"
      onLayout={({ nativeEvent: { layout } }) =>
        setTrackHeightPt(Math.max(1, layout.height - 2 * TRACK_INSET_PT))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        const { pageY, locationY } = event.nativeEvent;
        trackPageY.current = pageY - locationY + TRACK_INSET_PT;
        dragTo(event);
      }}
      onResponderMove={dragTo}
      onResponderRelease={() => setDraggedSegment(undefined)}
      onResponderTerminate={() => setDraggedSegment(undefined)}
    >
      {/* No child is a touch target, so that locationY is relative to the slider. */}
      <View pointerEvents="none" className="flex-1 items-center">
        <View
          className="absolute w-1 rounded-full bg-border"
          style={{ top: TRACK_INSET_PT, height: trackHeightPt }}
        />
        {timeline.bookmarks.map(({ id, startMs }) => (
          <View
            key={id}
            testID="scrubber-bookmark"
            className="absolute rounded-full"
            style={{
              top: getCenterY(startMs) - DOT_SIZE_PT / 2,
              width: DOT_SIZE_PT,
              height: DOT_SIZE_PT,
              backgroundColor: palette.warningText,
            }}
          />
        ))}
        <View
          className="absolute min-w-12 items-center justify-center rounded-full bg-primary px-1"
          style={{
            top: getCenterY(thumbMs) - THUMB_HEIGHT_PT / 2,
            height: THUMB_HEIGHT_PT,
          }}
        >
          <AppText weight="bold" sizePt={THUMB_TEXT_SIZE_PT} color="onPrimary">
            {/* Without AM or PM, which would not fit. */}
            {/\p{N}+\P{N}\p{N}+/u.exec(time)?.[0]}
          </AppText>
        </View>
      </View>
    </View>
  );
}
