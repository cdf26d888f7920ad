import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';
import { selectPartialRuns } from '../../../features/captions/caption-selectors';
import { selectKeywordMatcher } from '../../../features/captions/keywords/keyword-matcher';
import type { Segment } from '../../../features/transcripts/transcript-records';
import { useAppSelector } from '../../../store/hooks';

const styles = StyleSheet.create({
  bookmarked: { textDecorationLine: 'underline' },
});

const KeywordText = memo(({ text }: { text: string }) => {
  const findKeywords = useAppSelector(selectKeywordMatcher);
  return <HighlightedText text={text} ranges={findKeywords(text)} />;
});

export function FinalSentence({
  segment,
  ref,
}: {
  segment: Segment;
  ref: Ref<Text>;
}): ReactElement {
  return (
    <Text
      ref={ref}
      testID="caption-text"
      style={segment.isBookmarked && styles.bookmarked}
    >
      <KeywordText text={segment.text} />
    </Text>
  );
}

interface PartialSentenceProps {
  runIndex: number;
  sizePt: number;
  isOnPrimary: boolean;
}

/** The only component that subscribes to the partial text. Words without a speaker yet are muted. */
export function PartialSentence({
  runIndex,
  sizePt,
  isOnPrimary,
}: PartialSentenceProps): ReactElement {
  const text = useAppSelector(
    state => selectPartialRuns(state)[runIndex]?.text ?? '',
  );
  const hasSpeaker = useAppSelector(state =>
    Boolean(selectPartialRuns(state)[runIndex]?.speaker),
  );
  const textColor = hasSpeaker ? 'text' : 'textMuted';
  return (
    <AppText
      testID="partial-text"
      weight="italic"
      sizePt={sizePt}
      color={isOnPrimary ? 'onPrimary' : textColor}
    >
      <KeywordText text={text} />
    </AppText>
  );
}
