import { useState } from 'react';
import { ensurePermission } from '../../../permissions/permission-thunks';
import { selectIsPermissionDenied } from '../../../permissions/permissions-slice';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';
import {
  isPermissionStep,
  listOnboardingSteps,
  type OnboardingStep,
} from '../onboarding-steps';

interface Onboarding {
  step: OnboardingStep;
  stepIndex: number;
  stepCount: number;
  /** A system prompt is open. */
  isRequesting: boolean;
  /** Shows the step's system prompt, then moves on whatever the answer. After the last step, opens Listen. */
  completeStep(): Promise<void>;
  showPreviousStep(): void;
}

function isStepPossible(step: OnboardingStep | undefined): AppThunk<boolean> {
  return (_dispatch, getState) =>
    step === 'voice'
      ? !selectIsPermissionDenied(getState(), 'microphone')
      : step !== undefined;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(state => state.permissions);
  // Fixed at the start, so that an answer does not shift the steps.
  const [steps] = useState(() => listOnboardingSteps(permissions));
  const [stepIndex, setStepIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const step = steps[stepIndex];

  return {
    step,
    stepIndex,
    stepCount: steps.length,
    isRequesting,
    async completeStep() {
      if (isPermissionStep(step)) {
        setIsRequesting(true);
        await dispatch(ensurePermission(step));
        setIsRequesting(false);
      }
      if (dispatch(isStepPossible(steps.at(stepIndex + 1)))) {
        setStepIndex(stepIndex + 1);
      } else {
        dispatch(preferencesChanged({ onboardingDone: true }));
      }
    },
    showPreviousStep: () => setStepIndex(Math.max(0, stepIndex - 1)),
  };
}
