import { useState } from 'react';
import { useStore } from 'react-redux';
import {
  disableAlerts,
  enableAlerts,
} from '../../../features/alerts/alert-thunks';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { ensurePermission } from '../../../permissions/permission-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import {
  isPermissionStep,
  listOnboardingSteps,
  selectIsStepApplicable,
  type OnboardingStep,
} from '../onboarding-steps';

export interface Onboarding {
  step: OnboardingStep;
  stepIndex: number;
  stepCount: number;
  /** A system prompt is open. */
  isRequesting: boolean;
  /** Shows the step's system prompt, then moves on whatever the answer. After the last step, opens Listen. */
  completeStep(): Promise<void>;
  answerMonitoringStep(shouldListen: boolean): Promise<void>;
  showPreviousStep(): void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  // Fixed at the start, so that an answer does not shift the steps.
  const [steps] = useState(() =>
    listOnboardingSteps(store.getState().permissions),
  );
  const [visitedSteps, setVisitedSteps] = useState([steps[0]]);
  const [isRequesting, setIsRequesting] = useState(false);
  const step = visitedSteps[visitedSteps.length - 1];

  function selectRemainingSteps(state: RootState): OnboardingStep[] {
    return steps
      .slice(steps.indexOf(step) + 1)
      .filter(candidate => selectIsStepApplicable(state, candidate));
  }

  async function advanceAfter(request: Promise<unknown> | null): Promise<void> {
    if (request !== null) {
      setIsRequesting(true);
      await request;
      setIsRequesting(false);
    }
    const nextStep = selectRemainingSteps(store.getState()).at(0);
    if (nextStep === undefined) {
      dispatch(preferencesChanged({ onboardingDone: true }));
    } else {
      setVisitedSteps([...visitedSteps, nextStep]);
    }
  }

  return {
    step,
    stepIndex: visitedSteps.length - 1,
    stepCount:
      visitedSteps.length +
      useAppSelector(state => selectRemainingSteps(state).length),
    isRequesting,
    completeStep: () =>
      advanceAfter(
        isPermissionStep(step) ? dispatch(ensurePermission(step)) : null,
      ),
    answerMonitoringStep(shouldListen) {
      if (!shouldListen) {
        // The user may have come back to change an earlier answer.
        dispatch(disableAlerts());
      }
      return advanceAfter(shouldListen ? dispatch(enableAlerts()) : null);
    },
    showPreviousStep: () =>
      setVisitedSteps(
        visitedSteps.slice(0, Math.max(1, visitedSteps.length - 1)),
      ),
  };
}
