import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/Section';
import { LoadingState } from '../../../components/StateMessage';
import { useToday } from '../../../components/use-today';
import { groupSessionsByDay } from '../../../features/transcripts/history/day-groups';
import type { HistoryResults } from '../../../features/transcripts/history/history-slice';
import { loadNextHistoryPage } from '../../../features/transcripts/history/history-thunks';
import { formatDay } from '../../../features/transcripts/history/session-labels';
import { useAppDispatch } from '../../../store/hooks';
import { SessionRow } from './SessionRow';

export function SessionList({
  results: { query, sessions, nextCursor },
}: {
  results: HistoryResults;
}): ReactElement {
  const dispatch = useAppDispatch();
  const todayEpochMs = useToday();
  const groups = useMemo(() => groupSessionsByDay(sessions), [sessions]);

  return (
    <FlashList
      testID="session-list"
      data={groups}
      extraData={todayEpochMs}
      keyExtractor={group => group.key}
      renderItem={({ item: group }) => {
        const startEpochMs = Date.parse(group.sessions[0].startedAt);
        const day = formatDay(startEpochMs, todayEpochMs);
        return (
          <View className="w-full max-w-content self-center px-4 pb-4 pt-1">
            <Section title={day}>
              {group.sessions.map(session => (
                <SessionRow
                  key={session.id}
                  session={session}
                  day={day}
                  query={query}
                />
              ))}
            </Section>
          </View>
        );
      }}
      ListFooterComponent={nextCursor === null ? null : LoadingState}
      onEndReached={() => dispatch(loadNextHistoryPage())}
      onEndReachedThreshold={1}
      // Otherwise a newly saved session would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
