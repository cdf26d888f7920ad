import { selectLanguageAvailability } from '../../features/captions/languages/languages-slice';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import {
  PERMISSION_NAMES,
  type PermissionName,
} from '../../services/permissions';
import type { RootState } from '../../store/types';

const FEATURE_STEPS = ['captions', 'boost', 'alerts'] as const;
const SETUP_STEPS = ['language', 'monitoring', 'voice'] as const;

export type OnboardingStep =
  | (typeof FEATURE_STEPS)[number]
  | PermissionName
  | (typeof SETUP_STEPS)[number];

export function isPermissionStep(step: OnboardingStep): step is PermissionName {
  return PERMISSION_NAMES.some(name => name === step);
}

/** Leaves out a permission that has no system prompt: it is already answered, or Android lacks it. */
export function listOnboardingSteps(
  permissions: RootState['permissions'],
): OnboardingStep[] {
  return [
    ...FEATURE_STEPS,
    ...PERMISSION_NAMES.filter(name => permissions[name] === 'requestable'),
    ...SETUP_STEPS,
  ];
}

/** Whether `step` has anything to offer, given the answers so far. */
export function selectIsStepApplicable(
  state: RootState,
  step: OnboardingStep,
): boolean {
  const availability = selectLanguageAvailability(state);
  const hasMicrophone = !selectIsPermissionDenied(state, 'microphone');
  switch (step) {
    case 'language':
      return !['installed', 'loading', 'unknown'].includes(availability);
    case 'monitoring':
      return hasMicrophone;
    case 'voice':
      return hasMicrophone && availability !== 'noRecognizer';
    default:
      return true;
  }
}
