import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isRightToLeft } from '../../text/text-direction';
import type { TextRange } from '../../text/text-matches';
import { fitFontSizePt } from '../../theme/fit-font-size';
import { AppText } from '../AppText';
import { HighlightedText } from '../HighlightedText';
import { useViewport } from '../use-viewport';

const BUBBLE_WIDTH_RATIO = 0.94;
/** The screen margins, and the bubble's padding and outline. */
const BUBBLE_MARGINS_PT = 66;

interface CaptionTextProps {
  text: string;
  sizePt: number;
  highlights?: TextRange[];
  isPartial?: boolean;
  isOnPrimary?: boolean;
  isSelectable?: boolean;
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});

export function CaptionText({
  text,
  sizePt,
  highlights = [],
  isPartial = false,
  isOnPrimary = false,
  isSelectable = false,
}: CaptionTextProps): ReactElement {
  const { width } = useViewport();
  const textWidthPt = width * BUBBLE_WIDTH_RATIO - BUBBLE_MARGINS_PT;
  return (
    <AppText
      testID={isPartial ? 'partial-text' : 'caption-text'}
      sizePt={fitFontSizePt(text, sizePt, textWidthPt)}
      weight={isPartial ? 'italic' : 'regular'}
      color={isOnPrimary ? 'onPrimary' : 'text'}
      selectable={isSelectable}
      style={isRightToLeft(text) && styles.rightToLeft}
    >
      <HighlightedText
        text={text}
        ranges={highlights}
        isOnPrimary={isOnPrimary}
      />
    </AppText>
  );
}
