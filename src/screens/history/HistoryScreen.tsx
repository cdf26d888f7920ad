import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadingState, StateMessage } from '../../components/StateMessage';
import { useViewport } from '../../components/use-viewport';
import {
  queryChanged,
  selectIsHistoryEmpty,
  selectIsQueryTooLong,
} from '../../features/transcripts/history/history-slice';
import { loadHistory } from '../../features/transcripts/history/history-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shortenText } from '../../text/excerpts';
import { collapseWhiteSpace } from '../../text/search-text';
import { ErasureFailedBanner } from './components/ErasureFailedBanner';
import { SearchField } from './components/SearchField';
import { SessionList } from './components/SessionList';

const QUOTED_QUERY_LENGTH = 30;

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon={History}
      title={t('history.empty.title')}
      body={t('history.empty.body')}
    >
      <Button
        label={t('history.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Listen' })}
      />
    </StateMessage>
  );
}

function HistoryContent(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, results } = useAppSelector(state => state.history);
  const isQueryTooLong = useAppSelector(selectIsQueryTooLong);

  if (isQueryTooLong) {
    return null;
  }
  if (status === 'failed') {
    return (
      <StateMessage
        icon={TriangleAlert}
        accent="orange"
        title={t('history.loadFailed.title')}
        body={t('history.loadFailed.body')}
      >
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(loadHistory())}
        />
      </StateMessage>
    );
  }
  if (results === null) {
    return <LoadingState />;
  }
  if (results.sessions.length === 0) {
    const query = shortenText(
      collapseWhiteSpace(results.query),
      QUOTED_QUERY_LENGTH,
    );
    return (
      <StateMessage
        icon={SearchX}
        title={t('history.search.noResults')}
        body={t('history.search.noResultsBody', { query })}
      >
        <Button
          label={t('history.search.showAll')}
          onPress={() => dispatch(queryChanged(''))}
        />
      </StateMessage>
    );
  }
  // A new query remounts the list, which returns it to the top.
  return <SessionList key={results.query} results={results} />;
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useViewport();
  const isEmpty = useAppSelector(selectIsHistoryEmpty);

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  return (
    <View className="flex-1">
      {isShort && !isEmpty ? (
        <View className="h-2" />
      ) : (
        <ScreenHeader title={t('common.tabs.History')} />
      )}
      <ErasureFailedBanner />
      {isEmpty ? (
        <EmptyHistory />
      ) : (
        <>
          <SearchField />
          <HistoryContent />
        </>
      )}
    </View>
  );
}
