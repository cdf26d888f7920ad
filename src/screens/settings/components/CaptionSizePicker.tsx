import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FONT_SIZES } from '../../../features/preferences/preferences';
import {
  preferencesChanged,
  selectCaptionSizePt,
  selectIsSystemSizeLarger,
} from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const OPTIONS = FONT_SIZES.map(size => ({ value: size, label: size }));

/** The preview is below the options, so that its height never moves them under the finger. */
export function CaptionSizePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedSize = useAppSelector(state => state.preferences.fontSize);
  const sizePt = useAppSelector(selectCaptionSizePt);
  const isSystemSizeLarger = useAppSelector(selectIsSystemSizeLarger);
  return (
    <View className="gap-3 p-3">
      <SegmentedControl
        label={t('settings.captions.size')}
        options={OPTIONS}
        selectedValue={selectedSize}
        onChange={fontSize => dispatch(preferencesChanged({ fontSize }))}
      />
      <AppText sizePt={sizePt} className="px-1">
        {t('settings.captions.preview')}
      </AppText>
      {isSystemSizeLarger && (
        <AppText variant="secondary" color="textMuted" className="px-1">
          {t('settings.captions.systemSizeNote')}
        </AppText>
      )}
    </View>
  );
}
