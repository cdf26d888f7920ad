import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import {
  getSessionDetails,
  getSessionTitle,
} from '../../../features/transcripts/history/session-labels';
import type { SessionSummary } from '../../../features/transcripts/history/session-summary';
import { createExcerpt } from '../../../text/excerpts';
import {
  findSearchMatches,
  parseSearchQuery,
} from '../../../text/search-query';
import { SPEAKER_ACCENTS } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme-context';

function SpeakerDots({
  colorIndexes,
}: {
  colorIndexes: number[];
}): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {colorIndexes.map((colorIndex, index) => (
        <View
          key={index}
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: palette[SPEAKER_ACCENTS[colorIndex]] }}
        />
      ))}
    </View>
  );
}

interface SessionRowProps {
  session: SessionSummary;
  /** The group's heading, repeated for screen readers. */
  day: string;
  query: string;
}

export const SessionRow = memo(({ session, day, query }: SessionRowProps) => {
  const navigation = useNavigation();
  const { isNarrow } = useViewport();
  const { id: sessionId, colorIndexes, matchId, matchText } = session;
  const title = getSessionTitle(session);
  const details = getSessionDetails(session, colorIndexes.length);
  const searchQuery = parseSearchQuery(query);
  const excerpt = matchText === null ? null : createExcerpt(matchText, query);

  function openSession(): void {
    Keyboard.dismiss();
    navigation.navigate('SessionDetail', {
      sessionId,
      segmentId: matchId ?? undefined,
      query,
    });
  }

  return (
    <Touchable
      role="button"
      testID="session-row"
      label={[title, excerpt, ...details, day].filter(Boolean).join(', ')}
      className="flex-row items-center gap-2 py-3.5 pl-4 pr-3"
      onPress={openSession}
    >
      <View className="flex-1 gap-1">
        <AppText variant="heading">
          <HighlightedText
            text={title}
            ranges={findSearchMatches(title, searchQuery)}
          />
        </AppText>
        {excerpt !== null && (
          <AppText color="textMuted">
            <HighlightedText
              text={excerpt}
              ranges={findSearchMatches(excerpt, searchQuery)}
            />
          </AppText>
        )}
        <View className="flex-row items-center gap-2">
          {!isNarrow && colorIndexes.length > 0 && (
            <SpeakerDots colorIndexes={colorIndexes} />
          )}
          <AppText variant="secondary" color="textMuted" className="shrink">
            {details.join('\u00a0· ')}
          </AppText>
        </View>
      </View>
      {!isNarrow && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
});
