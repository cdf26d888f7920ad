import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { MAX_QUERY_LENGTH } from '../../../features/transcripts/history/history-slice';
import type { Find } from '../hooks/use-find';

interface FindFieldProps {
  find: Find;
  queryText: string;
  onQueryChange(queryText: string): void;
}

/** Opens the keyboard unless a search in History has filled it. */
export function FindField({
  find,
  queryText,
  onQueryChange,
}: FindFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={t('history.find.label')}
      isLabelHidden
      placeholder={t('history.find.action')}
      icon={Search}
      value={queryText}
      error={
        find.isQueryTooLong
          ? t('common.textError.tooLong', { maxLength: MAX_QUERY_LENGTH })
          : null
      }
      onChangeText={onQueryChange}
      autoFocus={queryText === ''}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}

export function MatchStepper({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const { result, stepMatch } = find;
  const positionText = result?.selection
    ? t('history.search.matchPosition', {
        position: result.segmentIds.indexOf(result.selection.segmentId) + 1,
        total: result.segmentIds.length,
      })
    : t('history.find.noMatches');
  const statusText = result === null ? null : positionText;
  useAnnouncement(statusText);

  return (
    <View className="grow flex-row items-center gap-1 pl-2">
      <AppText variant="status" className="grow basis-24">
        {statusText}
      </AppText>
      <ToolbarButton
        label={t('history.search.previousLabel')}
        text={t('history.search.previous')}
        icon={ArrowUp}
        color="primaryText"
        disabled={!result?.selection}
        isRepeatable
        onPress={() => stepMatch(-1)}
      />
      <ToolbarButton
        label={t('history.search.nextLabel')}
        text={t('history.search.next')}
        icon={ArrowDown}
        color="primaryText"
        disabled={!result?.selection}
        isRepeatable
        onPress={() => stepMatch(1)}
      />
    </View>
  );
}
