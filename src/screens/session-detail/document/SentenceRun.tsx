import { clsx } from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { Fragment, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import type { Segment } from '../../../features/transcripts/transcript-records';
import {
  findSearchMatches,
  type SearchQuery,
} from '../../../text/search-query';
import { isRightToLeft } from '../../../text/text-direction';
import { useTheme } from '../../../theme/theme-context';

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});

export interface MatchProps {
  query?: SearchQuery;
  /** The segments in which `query` is highlighted. */
  matchedIds: ReadonlySet<string>;
  /** The current match, which is underlined. */
  selectedId?: string;
  /** Asks for a view that ends at the line of this segment's first match; see `useReveal`. */
  marker?: { segmentId: string; ref: RefObject<View | null> };
}

interface SentenceRunProps extends MatchProps {
  /** Only the last one can be bookmarked; see `splitAtBookmarks`. */
  segments: Segment[];
  sizePt: number;
  /** Receives the view of each sentence, by segment id. */
  sentenceViews: Map<string, unknown>;
}

/** Sentences that flow as one text. A run that ends in a bookmark is tinted, and shows the note. */
export function SentenceRun({
  segments,
  sizePt,
  sentenceViews,
  query,
  matchedIds,
  selectedId,
  marker,
}: SentenceRunProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { id: lastId, isBookmarked, note } = segments[segments.length - 1];
  const directionStyle = isRightToLeft(segments[0].text) && styles.rightToLeft;
  const findRanges = (id: string, text: string) =>
    query && matchedIds.has(id) ? findSearchMatches(text, query) : [];

  /** A nested Text cannot be measured on a phone, so an invisible copy ends at the match instead. */
  function getMarkerText(index: number): string {
    const { id, text } = segments[index];
    const isNoteMatch = matchedIds.has(id) && note !== null;
    const end =
      findRanges(id, text).at(0)?.end ?? (isNoteMatch ? text.length : 1);
    return [
      ...segments.slice(0, index).map(segment => segment.text),
      text.slice(0, end),
    ].join(' ');
  }
  const markerIndex = segments.findIndex(({ id }) => id === marker?.segmentId);

  return (
    <View
      testID={isBookmarked ? 'bookmarked-passage' : undefined}
      className={clsx(
        'rounded-2xl px-2',
        isBookmarked ? 'my-1.5 gap-1 bg-warning-tint py-2' : 'bg-transparent',
      )}
      style={
        isBookmarked && {
          borderWidth: palette.outlineWidth,
          borderColor: palette.warningText,
        }
      }
    >
      <View>
        <AppText sizePt={sizePt} selectable style={directionStyle}>
          {segments.map(({ id, text }, index) => (
            <Fragment key={id}>
              {index > 0 && ' '}
              <Text
                ref={view => {
                  sentenceViews.set(id, view);
                  return () => {
                    sentenceViews.delete(id);
                  };
                }}
                testID="caption-text"
              >
                <HighlightedText
                  text={text}
                  ranges={findRanges(id, text)}
                  isUnderlined={id === selectedId}
                />
              </Text>
            </Fragment>
          ))}
        </AppText>
        {markerIndex !== -1 && (
          <View
            ref={marker?.ref}
            testID="reveal-marker"
            collapsable={false}
            aria-hidden
            pointerEvents="none"
            className="absolute inset-x-0 top-0 opacity-0"
          >
            <AppText sizePt={sizePt} style={directionStyle}>
              {getMarkerText(markerIndex)}
            </AppText>
          </View>
        )}
      </View>
      {isBookmarked && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Bookmark} color="warningText" size={18} isFilled />
          <AppText variant="status" color="warningText" className="shrink">
            {note === null ? (
              t('transcript.bookmarked')
            ) : (
              <HighlightedText
                text={note}
                ranges={findRanges(lastId, note)}
                isUnderlined={lastId === selectedId}
              />
            )}
          </AppText>
        </View>
      )}
    </View>
  );
}
