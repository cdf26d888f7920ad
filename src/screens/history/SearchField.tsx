import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText, useTextStyle } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  MAX_QUERY_LENGTH,
  queryChanged,
  selectIsQueryTooLong,
} from '../../history/history-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/theme-context';

export function SearchField(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { palette } = useTheme();
  const { color, fontFamily, fontSize } = useTextStyle({});
  const query = useAppSelector(state => state.history.query);
  const isTooLong = useAppSelector(selectIsQueryTooLong);

  return (
    <View className="w-full max-w-content gap-1 self-center px-4 pb-3">
      <View className="justify-center">
        <TextInput
          role="searchbox"
          aria-label={t('history.search.label')}
          placeholder={t('history.search.placeholder')}
          placeholderTextColor={palette.textMuted}
          value={query}
          onChangeText={text => dispatch(queryChanged(text))}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          returnKeyType="search"
          className={clsx(
            'min-h-14 rounded-[32px] border-2 bg-card py-2 pl-12',
            query === '' ? 'pr-4' : 'pr-24',
            isTooLong ? 'border-danger-text' : 'border-control-border',
          )}
          style={{ color, fontFamily, fontSize }}
        />
        <View className="pointer-events-none absolute left-4">
          <Icon icon={Search} color="textMuted" />
        </View>
        {query !== '' && (
          <Touchable
            role="button"
            label={t('history.search.clearLabel')}
            className="absolute right-0 justify-center pl-2 pr-5"
            onPress={() => dispatch(queryChanged(''))}
          >
            <AppText variant="status" color="primaryText">
              {t('history.search.clear')}
            </AppText>
          </Touchable>
        )}
      </View>
      {isTooLong && (
        <AppText role="alert" variant="secondary" color="dangerText">
          {t('common.textError.tooLong', { maxLength: MAX_QUERY_LENGTH })}
        </AppText>
      )}
    </View>
  );
}
