import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Paragraph } from '../../../features/transcripts/paragraphs';
import type { SheetRequest } from './ParagraphBubble';
import { SpeakerName } from './SpeakerName';
import { useTurnAppearance } from './use-turn-appearance';

const FADE_HEIGHT_PT = 12;

interface StickyNameProps {
  sessionId: string;
  paragraph: Paragraph;
  onRequestSheet(request: SheetRequest): void;
}

/** Redraws the top of a bubble whose own name has scrolled out of view. */
export function StickyName({
  sessionId,
  paragraph,
  onRequestSheet,
}: StickyNameProps): ReactElement {
  const appearance = useTurnAppearance(sessionId, paragraph);
  const { isOwn, backgroundColor, borderColor, borderWidth } = appearance;
  const segmentId = paragraph.id;
  const longPress = useLongPressGesture({
    enabled: !paragraph.isTyped,
    runOnJS: true,
    onActivate: () =>
      onRequestSheet({
        sheet: 'whoIsThis',
        segmentId,
        paragraphSegmentIds: [segmentId],
      }),
  });
  return (
    <View
      testID="sticky-header"
      className={clsx('absolute right-3 top-0', isOwn ? 'left-11' : 'left-3')}
    >
      <GestureDetector gesture={longPress}>
        <View className="bg-background">
          <View
            className="rounded-t-bubble border-b-0 px-4 pt-1.5"
            style={{
              backgroundColor,
              borderColor,
              borderTopWidth: borderWidth,
              borderLeftWidth: borderWidth,
              borderRightWidth: borderWidth,
            }}
          >
            <SpeakerName
              testID="sticky-speaker-label"
              appearance={appearance}
            />
          </View>
        </View>
      </GestureDetector>
      <View aria-hidden className="px-1">
        <Svg width="100%" height={FADE_HEIGHT_PT}>
          <Defs>
            <LinearGradient id="stickyFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={backgroundColor} stopOpacity={1} />
              <Stop offset="1" stopColor={backgroundColor} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#stickyFade)" />
        </Svg>
      </View>
    </View>
  );
}
