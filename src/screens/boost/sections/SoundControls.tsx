import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_GAIN_DB } from '../../../audio/boost/boost-parameters';
import {
  balanceChanged,
  gainChanged,
  noiseReductionChanged,
} from '../../../features/boost/boost-slice';
import { isHighGain, snapBalance } from '../../../features/boost/slider-rules';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Note } from '../components/Note';
import { SliderRow } from '../components/SliderRow';

const GAIN_RANGE_DB = { minimum: 0, maximum: MAX_GAIN_DB, step: 1 };
const BALANCE_RANGE_PERCENT = { minimum: -100, maximum: 100, step: 10 };

function GainRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const gainDb = useAppSelector(state => state.boost.settings.gainDb);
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
    >
      {isHighGain(gainDb) && (
        <Note
          icon={TriangleAlert}
          color="warningText"
          text={t('boost.gain.safetyNote')}
        />
      )}
    </SliderRow>
  );
}

function BalanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const percent = useAppSelector(state =>
    Math.round(100 * state.boost.settings.balance),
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

export function SoundControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const noiseReduction = useAppSelector(
    state => state.boost.settings.noiseReduction,
  );
  return (
    <Section>
      <GainRow />
      <BalanceRow />
      <ToggleRow
        label={t('boost.noiseReduction')}
        description={t('boost.noiseReductionDetail')}
        isOn={noiseReduction}
        onChange={isOn => dispatch(noiseReductionChanged(isOn))}
      />
    </Section>
  );
}
