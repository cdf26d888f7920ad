import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/Section';
import { LoadingState } from '../../../components/StateMessage';
import { groupSessionsByDay } from '../../../features/transcripts/history/day-groups';
import type { HistoryResults } from '../../../features/transcripts/history/history-slice';
import { loadNextHistoryPage } from '../../../features/transcripts/history/history-thunks';
import { formatDay } from '../../../features/transcripts/history/session-labels';
import { useServices } from '../../../store/services-context';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SessionRow } from './SessionRow';

/** The time at which the screen last came into view. The tab stays mounted for days, and "Today" must not. */
function useShownAtEpochMs(): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs());
  useEffect(() => {
    if (isFocused && isForeground) {
      setEpochMs(clock.getEpochMs());
    }
  }, [clock, isFocused, isForeground]);
  return epochMs;
}

export function SessionList({
  results: { query, sessions, nextCursor },
}: {
  results: HistoryResults;
}): ReactElement {
  const dispatch = useAppDispatch();
  const nowEpochMs = useShownAtEpochMs();
  const groups = useMemo(() => groupSessionsByDay(sessions), [sessions]);

  return (
    <FlashList
      testID="session-list"
      data={groups}
      keyExtractor={group => group.key}
      renderItem={({ item: group }) => {
        const startEpochMs = Date.parse(group.sessions[0].startedAt);
        const day = formatDay(startEpochMs, nowEpochMs);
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
