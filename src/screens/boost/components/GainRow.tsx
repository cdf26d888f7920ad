import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_GAIN_DB } from '../../../audio/boost/boost-parameters';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { selectBoostParameters } from '../../../features/boost/boost-selectors';
import { gainChanged } from '../../../features/boost/boost-slice';
import { undoHowlReduction } from '../../../features/boost/boost-thunks';
import { limitGainIncrease } from '../../../features/boost/slider-rules';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SliderRow } from './SliderRow';

const GAIN_RANGE_DB = { minimum: 0, maximum: MAX_GAIN_DB, step: 1 };

/** The reduction outlasts its banner, and the slider does not show it. */
function HowlNote(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reductionDb = useAppSelector(({ boost }) =>
    boost.isHowlNoticeDismissed ? boost.howlReductionDb : 0,
  );
  return reductionDb === 0 ? null : (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <AppText
        variant="secondary"
        color="warningText"
        className="shrink grow basis-40"
      >
        {t('boost.howl.note', { reductionDb })}
      </AppText>
      <Button
        label={t('common.undo')}
        variant="plain"
        isCompact
        onPress={() => dispatch(undoHowlReduction())}
      />
    </View>
  );
}

export function GainRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const gainDb = useAppSelector(state => selectBoostParameters(state).gainDb);
  return (
    <SliderRow
      label={t('boost.gain.label')}
      range={GAIN_RANGE_DB}
      value={gainDb}
      valueText={t('boost.gain.value', { gainDb })}
      decrement={{
        label: t('boost.gain.decrease'),
        symbol: <Icon icon={Minus} />,
      }}
      increment={{
        label: t('boost.gain.increase'),
        symbol: <Icon icon={Plus} />,
      }}
      onChange={value => dispatch(gainChanged(value))}
      onDrag={value => dispatch(gainChanged(limitGainIncrease(gainDb, value)))}
    >
      <HowlNote />
    </SliderRow>
  );
}
