import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useViewport } from '../../components/use-viewport';
import { useServices } from '../../store/services-context';
import { CalibrationFlow } from '../calibration/CalibrationFlow';
import { OnboardingHeader } from './components/OnboardingHeader';
import { StepContent } from './components/StepContent';
import { isPermissionStep } from './onboarding-steps';
import { useOnboarding } from './hooks/use-onboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { isShort } = useViewport();
  const {
    step,
    stepIndex,
    stepCount,
    isRequesting,
    completeStep,
    showPreviousStep,
  } = useOnboarding();
  const [isCalibrating, setIsCalibrating] = useState(false);

  // A screen reader's focus stays on the button, so it would not reach the new step.
  useEffect(() => {
    if (stepIndex > 0) {
      screenReader.announceMessage(
        `${t(`onboarding.steps.${step}.title`)}. ${t(
          `onboarding.steps.${step}.body`,
        )}`,
      );
    }
  }, [screenReader, step, stepIndex, t]);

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
      <StepContent key={step} step={step} />
      <View
        className={clsx(
          'w-full gap-2 self-center px-4 pb-4 pt-2',
          isShort ? 'max-w-content flex-row justify-center' : 'max-w-md',
        )}
      >
        {step === 'voice' ? (
          <>
            <Button
              label={t('onboarding.calibrate')}
              className="grow"
              onPress={() => setIsCalibrating(true)}
            />
            <Button
              label={t('onboarding.skip')}
              variant="secondary"
              className="grow"
              onPress={completeStep}
            />
          </>
        ) : (
          <Button
            label={t(
              isPermissionStep(step)
                ? 'onboarding.continue'
                : 'onboarding.next',
            )}
            className="grow"
            disabled={isRequesting}
            onPress={completeStep}
          />
        )}
      </View>
    </>
  );
}
