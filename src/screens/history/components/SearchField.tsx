import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import {
  MAX_QUERY_LENGTH,
  queryChanged,
  selectIsQueryTooLong,
} from '../../../features/transcripts/history/history-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function SearchField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector(state => state.history.query);
  const isTooLong = useAppSelector(selectIsQueryTooLong);

  const clearButton = (
    <Touchable
      role="button"
      label={t('history.search.clearLabel')}
      className="justify-center pl-2 pr-5"
      onPress={() => dispatch(queryChanged(''))}
    >
      <AppText variant="status" color="primaryText">
        {t('history.search.clear')}
      </AppText>
    </Touchable>
  );

  return (
    <View className="w-full max-w-content self-center px-4 pb-3">
      <TextField
        role="searchbox"
        label={t('history.search.label')}
        isLabelHidden
        placeholder={t('history.search.placeholder')}
        icon={Search}
        action={query === '' ? undefined : clearButton}
        value={query}
        error={
          isTooLong
            ? t('common.textError.tooLong', { maxLength: MAX_QUERY_LENGTH })
            : null
        }
        onChangeText={text => dispatch(queryChanged(text))}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
    </View>
  );
}
