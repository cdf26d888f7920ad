import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextRange } from '../text/spelling';
import { useTheme } from '../theme/theme-context';
import { FONT_FAMILIES } from '../theme/typography';

interface HighlightedTextProps {
  text: string;
  /** In any order; they may overlap. */
  ranges: TextRange[];
  /** Distinguishes the current search match from the others. */
  isUnderlined?: boolean;
}

/** The content of an `AppText`, with `ranges` in bold on the highlight color. */
export function HighlightedText({
  text,
  ranges,
  isUnderlined = false,
}: HighlightedTextProps): ReactElement {
  const { highlight, onHighlight } = useTheme().palette;
  const highlightStyle = {
    backgroundColor: highlight,
    color: onHighlight,
    fontFamily: FONT_FAMILIES.bold,
    ...(isUnderlined && { textDecorationLine: 'underline' as const }),
  };

  const parts: ReactNode[] = [];
  let index = 0;
  const sortedRanges = [...ranges].sort((a, b) => a.start - b.start);
  for (const { start, end } of sortedRanges) {
    if (end > index) {
      const highlightStart = Math.max(start, index);
      parts.push(
        text.slice(index, highlightStart),
        <Text key={end} testID="highlight" style={highlightStyle}>
          {text.slice(highlightStart, end)}
        </Text>,
      );
      index = end;
    }
  }
  return (
    <>
      {parts}
      {text.slice(index)}
    </>
  );
}
