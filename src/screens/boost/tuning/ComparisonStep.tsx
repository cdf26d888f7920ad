import { clsx } from 'clsx';
import EarIcon from 'lucide-react-native/icons/ear';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ear } from '../../../audio/boost/boost-parameters';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FlowStep } from '../../../components/FlowStep';
import { Icon } from '../../../components/Icon';
import { useViewport } from '../../../components/use-viewport';
import {
  comparisonAnswered,
  tuningOptionPlayed,
} from '../../../features/boost/boost-slice';
import {
  COMPARISON_COUNT,
  getComparison,
  type Tuning,
  type TuningOption,
} from '../../../features/boost/tuning';
import { useAppDispatch } from '../../../store/hooks';
import { OptionCards } from './OptionCards';

const EARS: Ear[] = ['left', 'right'];

/** A small viewport shows only `activeEar`. */
function EarIndicator({ activeEar }: { activeEar: Ear }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort, width } = useViewport();
  const ears = isNarrow || isShort || width < 360 ? [activeEar] : EARS;
  return (
    <View className="flex-row justify-center gap-2">
      {ears.map(ear => {
        const color = ear === activeEar ? 'onPrimary' : 'textMuted';
        return (
          <View
            key={ear}
            aria-hidden={ear !== activeEar}
            className={clsx(
              'min-h-12 flex-row items-center gap-2 rounded-full px-4',
              ear === activeEar && 'bg-primary',
            )}
          >
            <View style={ear === 'left' && { transform: [{ scaleX: -1 }] }}>
              <Icon icon={EarIcon} color={color} />
            </View>
            <AppText variant="compactLabel" color={color}>
              {t(`boost.tuning.ears.${ear}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** Mount it anew for each comparison. The main button plays option 2 before it accepts a choice. */
export function ComparisonStep({ tuning }: { tuning: Tuning }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playingOption, winners } = tuning;
  const { ear } = getComparison(tuning);
  const [hasHeardBoth, setHasHeardBoth] = useState(playingOption === 2);

  function playOption(option: TuningOption): void {
    dispatch(tuningOptionPlayed(option));
    setHasHeardBoth(hasHeardBoth || option === 2);
  }

  const title = t('boost.tuning.comparison.title');
  const progress = t('boost.tuning.progress', {
    number: winners.length + 1,
    total: COMPARISON_COUNT,
  });
  return (
    <FlowStep
      illustration={<EarIndicator activeEar={ear} />}
      title={title}
      announcement={`${progress}. ${t(`boost.tuning.ears.${ear}`)}. ${title}`}
      body={t('boost.tuning.comparison.body')}
      buttons={
        <>
          <Button
            label={
              hasHeardBoth
                ? t('boost.tuning.comparison.choose', { option: playingOption })
                : t('boost.tuning.comparison.hearSecond')
            }
            onPress={() =>
              hasHeardBoth
                ? dispatch(comparisonAnswered(playingOption))
                : playOption(2)
            }
          />
          <Button
            label={t('boost.tuning.comparison.same')}
            variant="secondary"
            onPress={() => dispatch(comparisonAnswered(1))}
          />
        </>
      }
    >
      <OptionCards
        getText={String}
        getLabel={option => t('boost.tuning.comparison.option', { option })}
        textSizePt={52}
        playingOption={playingOption}
        onPlay={playOption}
      />
    </FlowStep>
  );
}
