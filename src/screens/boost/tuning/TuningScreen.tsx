import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FlowStep } from '../../../components/FlowStep';
import { LevelBars } from '../../../components/LevelBars';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useBackHandler } from '../../../components/use-back-handler';
import { useViewport } from '../../../components/use-viewport';
import {
  tuningDiscarded,
  tuningKept,
  tuningOptionPlayed,
  tuningStarted,
  tuningStepFinished,
  tuningStepReverted,
} from '../../../features/boost/boost-slice';
import { COMPARISON_COUNT, type Tuning } from '../../../features/boost/tuning';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { BalanceRow } from '../components/BalanceRow';
import { GainNotes } from '../components/GainNotes';
import { GainRow } from '../components/GainRow';
import { BoostOffStep } from './BoostOffStep';
import { ComparisonStep } from './ComparisonStep';
import { OptionCards } from './OptionCards';

function SliderStep({ step }: { step: 'loudness' | 'balance' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useViewport();
  return (
    <FlowStep
      illustration={
        <View className="items-center">
          <LevelBars color="primaryText" heightPt={height > 700 ? 96 : 40} />
        </View>
      }
      title={t(`boost.tuning.${step}.title`)}
      body={t(`boost.tuning.${step}.body`)}
      buttons={
        <Button
          label={t('boost.tuning.next')}
          onPress={() => dispatch(tuningStepFinished())}
        />
      }
    >
      <Card>{step === 'loudness' ? <GainRow /> : <BalanceRow />}</Card>
      {step === 'loudness' && (
        // The minimum height keeps the centered slider in position when a note appears.
        <View className="min-h-24 gap-3">
          <GainNotes />
        </View>
      )}
    </FlowStep>
  );
}

function ResultStep({ tuning }: { tuning: Tuning }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function keepTuning(): void {
    dispatch(tuningKept());
    navigation.goBack();
  }

  return (
    <FlowStep
      title={t('boost.tuning.result.title')}
      body={t('boost.tuning.result.body')}
      buttons={
        <>
          <Button label={t('boost.tuning.result.keep')} onPress={keepTuning} />
          <Button
            label={t('common.undo')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <OptionCards
        getText={option =>
          t(
            option === 1
              ? 'boost.tuning.result.before'
              : 'boost.tuning.result.after',
          )
        }
        textSizePt={28}
        playingOption={tuning.playingOption}
        onPlay={option => dispatch(tuningOptionPlayed(option))}
      />
    </FlowStep>
  );
}

function CurrentStep({ tuning }: { tuning: Tuning }): ReactElement {
  switch (tuning.step) {
    case 'loudness':
    case 'balance':
      return <SliderStep step={tuning.step} />;
    case 'comparison':
      return <ComparisonStep key={tuning.winners.length} tuning={tuning} />;
    case 'result':
      return <ResultStep tuning={tuning} />;
  }
}

/** Leaving the screen in any way but "Keep" restores the previous sound. */
export function TuningScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tuning = useAppSelector(state => state.boost.tuning);
  const isOn = useAppSelector(state => state.boost.status === 'on');

  useEffect(() => {
    dispatch(tuningStarted());
    return () => {
      dispatch(tuningDiscarded());
    };
  }, [dispatch]);

  function goBack(): void {
    if (isOn && tuning !== null && tuning.step !== 'loudness') {
      dispatch(tuningStepReverted());
    } else {
      navigation.goBack();
    }
  }
  useBackHandler(goBack);

  return (
    <>
      <ScreenHeader
        title={t('boost.tuning.title')}
        onBack={goBack}
        progress={
          isOn && tuning?.step === 'comparison'
            ? t('boost.tuning.progress', {
                number: tuning.winners.length + 1,
                total: COMPARISON_COUNT,
              })
            : undefined
        }
      />
      {isOn ? tuning && <CurrentStep tuning={tuning} /> : <BoostOffStep />}
    </>
  );
}
