import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { LanguageNotice } from '../../languages/use-language-notice';
import type { Onboarding } from '../hooks/use-onboarding';
import { isPermissionStep } from '../onboarding-steps';

interface StepAction {
  label: string;
  onPress(): void;
}

interface StepButtonsProps {
  onboarding: Onboarding;
  languageRemedy: LanguageNotice['remedy'];
  onCalibrate(): void;
}

export function StepButtons({
  onboarding,
  languageRemedy,
  onCalibrate,
}: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { step, isRequesting, completeStep, answerMonitoringStep } = onboarding;
  const continueAction = {
    label: t('onboarding.continue'),
    onPress: completeStep,
  };

  function listActions(): StepAction[] {
    switch (step) {
      case 'language':
        return languageRemedy
          ? [languageRemedy, continueAction]
          : [continueAction];
      case 'monitoring':
        return [
          {
            label: t('onboarding.enableAlerts'),
            onPress: () => answerMonitoringStep(true),
          },
          {
            label: t('onboarding.skip'),
            onPress: () => answerMonitoringStep(false),
          },
        ];
      case 'voice':
        return [
          { label: t('onboarding.calibrate'), onPress: onCalibrate },
          { label: t('onboarding.skip'), onPress: completeStep },
        ];
      default:
        return [
          isPermissionStep(step)
            ? continueAction
            : { label: t('onboarding.next'), onPress: completeStep },
        ];
    }
  }

  return (
    <>
      {listActions().map((action, index) => (
        <Button
          key={index}
          {...action}
          actionKey={`${step} ${action.label}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          className="grow"
          disabled={isRequesting}
        />
      ))}
    </>
  );
}
