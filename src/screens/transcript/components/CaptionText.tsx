import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isRightToLeft } from '../../../text/text-direction';
import type { TextRange } from '../../../text/text-matches';
import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';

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

/** Always at `sizePt`: a word that is wider than the bubble continues on the next line. */
export function CaptionText({
  text,
  sizePt,
  highlights = [],
  isPartial = false,
  isOnPrimary = false,
  isSelectable = false,
}: CaptionTextProps): ReactElement {
  return (
    <AppText
      testID={isPartial ? 'partial-text' : 'caption-text'}
      sizePt={sizePt}
      weight={isPartial ? 'italic' : 'regular'}
      color={isOnPrimary ? 'onPrimary' : 'text'}
      selectable={isSelectable}
      style={isRightToLeft(text) && styles.rightToLeft}
    >
      <HighlightedText text={text} ranges={highlights} />
    </AppText>
  );
}
