import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useViewport } from '../../components/use-viewport';
import { selectRecognitionLanguage } from '../../features/captions/languages/languages-slice';
import { useAppSelector } from '../../store/hooks';
import { useServices } from '../../store/services-context';
import { CalibrationFlow } from '../calibration/CalibrationFlow';
import { LanguageSheet } from '../languages/LanguageSheet';
import {
  useLanguageNotice,
  type LanguageNotice,
} from '../languages/use-language-notice';
import { OnboardingHeader } from './components/OnboardingHeader';
import { StepButtons } from './components/StepButtons';
import { StepContent } from './components/StepContent';
import { useOnboarding } from './hooks/use-onboarding';

function useLanguageTexts(openLanguages: () => void): LanguageNotice {
  const { t } = useTranslation();
  const notice = useLanguageNotice(openLanguages);
  const { displayName, status } = useAppSelector(selectRecognitionLanguage);
  return status === 'installed'
    ? {
        title: t('onboarding.languageReady.title'),
        body: t('onboarding.languageReady.body', { language: displayName }),
      }
    : notice;
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { isShort } = useViewport();
  const onboarding = useOnboarding();
  const { step, stepIndex, stepCount, completeStep, showPreviousStep } =
    onboarding;
  const [isCalibrating, setIsCalibrating] = useState(false);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const languageTexts = useLanguageTexts(() => setIsChoosingLanguage(true));
  const { title, body } =
    step === 'language'
      ? languageTexts
      : t(`onboarding.steps.${step}`, { returnObjects: true });

  // A screen reader's focus stays on the button, so it would not reach the new step.
  useEffect(() => {
    if (stepIndex > 0) {
      screenReader.announceMessage(`${title}. ${body}`);
    }
  }, [screenReader, stepIndex, title, body]);

  if (isCalibrating) {
    return (
      <CalibrationFlow
        onCancel={() => setIsCalibrating(false)}
        onDone={completeStep}
      />
    );
  }
  return (
    <>
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={stepCount}
        onBack={showPreviousStep}
      />
      <StepContent key={step} step={step} title={title} body={body} />
      <View
        className={clsx(
          'w-full gap-2 self-center px-4 pb-4 pt-2',
          isShort ? 'max-w-content flex-row justify-center' : 'max-w-md',
        )}
      >
        <StepButtons
          onboarding={onboarding}
          languageRemedy={languageTexts.remedy}
          onCalibrate={() => setIsCalibrating(true)}
        />
      </View>
      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />
      )}
    </>
  );
}
