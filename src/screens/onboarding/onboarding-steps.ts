import {
  PERMISSION_NAMES,
  type PermissionName,
} from '../../services/permissions';
import type { RootState } from '../../store/types';

const FEATURE_STEPS = ['captions', 'boost', 'alerts'] as const;

export type OnboardingStep =
  | (typeof FEATURE_STEPS)[number]
  | PermissionName
  | 'voice';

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
    'voice',
  ];
}
