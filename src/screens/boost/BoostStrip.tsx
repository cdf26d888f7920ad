import Headphones from 'lucide-react-native/icons/headphones';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_GAIN_DB } from '../../audio/boost/boost-parameters';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useViewport } from '../../components/use-viewport';
import { Button } from '../../components/Button';
import { selectBoostParameters } from '../../features/boost/boost-selectors';
import { gainChanged } from '../../features/boost/boost-slice';
import { stopBoost } from '../../features/boost/boost-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useOutline } from '../../theme/use-outline';
import { StepButton } from './components/StepButton';

/** Boost's gain and off button, for another screen. Renders nothing while Boost is off. */
export function BoostStrip(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outline = useOutline();
  const { isNarrow, width } = useViewport();
  const isOff = useAppSelector(state => state.boost.status === 'off');
  const gainDb = useAppSelector(state => selectBoostParameters(state).gainDb);
  if (isOff) {
    return null;
  }
  const hasSpaceForName = !isNarrow && width >= 360;
  const gainText = t('boost.gain.value', { gainDb });
  const fullText = `${t('boost.title')} · ${gainText}`;
  return (
    <View
      className="flex-row items-center rounded-[28px] bg-card pl-4"
      style={outline}
    >
      <View
        accessible
        role="status"
        aria-label={fullText}
        className="flex-1 flex-row items-center gap-2"
      >
        <Icon icon={Headphones} color="primaryText" size={22} />
        <AppText variant="status" className="shrink">
          {hasSpaceForName ? fullText : gainText}
        </AppText>
      </View>
      <StepButton
        isPlain
        label={t('boost.gain.decrease')}
        symbol={<Icon icon={Minus} />}
        disabled={gainDb <= 0}
        onPress={() => dispatch(gainChanged(gainDb - 1))}
      />
      <StepButton
        isPlain
        label={t('boost.gain.increase')}
        symbol={<Icon icon={Plus} />}
        disabled={gainDb >= MAX_GAIN_DB}
        onPress={() => dispatch(gainChanged(gainDb + 1))}
      />
      <Button
        label={t('boost.turnOff')}
        text={t('boost.status.off')}
        variant="plain"
        isCompact
        onPress={() => dispatch(stopBoost())}
      />
    </View>
  );
}
