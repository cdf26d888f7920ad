import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { selectBoostParameters } from '../../../features/boost/boost-selectors';
import { balanceChanged } from '../../../features/boost/boost-slice';
import { snapBalance } from '../../../features/boost/slider-rules';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SliderRow } from './SliderRow';

const BALANCE_RANGE_PERCENT = { minimum: -100, maximum: 100, step: 10 };

export function BalanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const percent = useAppSelector(state =>
    Math.round(100 * selectBoostParameters(state).balance),
  );
  const sideText = t(
    percent < 0 ? 'boost.balance.left' : 'boost.balance.right',
    { percent: Math.abs(percent) },
  );
  return (
    <SliderRow
      label={t('boost.balance.label')}
      range={BALANCE_RANGE_PERCENT}
      value={percent}
      valueText={percent === 0 ? t('boost.balance.center') : sideText}
      decrement={{
        label: t('boost.balance.moveLeft'),
        symbol: (
          <AppText variant="heading">{t('boost.balance.leftSymbol')}</AppText>
        ),
      }}
      increment={{
        label: t('boost.balance.moveRight'),
        symbol: (
          <AppText variant="heading">{t('boost.balance.rightSymbol')}</AppText>
        ),
      }}
      onChange={value => dispatch(balanceChanged(value / 100))}
      onDrag={value => dispatch(balanceChanged(snapBalance(value / 100)))}
    />
  );
}
