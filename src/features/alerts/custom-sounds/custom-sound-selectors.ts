import type { RootState } from '../../../store/types';
import type { CustomSoundId } from '../sound';
import type { CustomSound } from './custom-sound';

export function selectCustomSounds({ alerts }: RootState): CustomSound[] {
  return alerts.customSounds.sounds;
}

export function selectCustomSound(
  state: RootState,
  soundId: CustomSoundId,
): CustomSound | undefined {
  return selectCustomSounds(state).find(({ id }) => id === soundId);
}

export function selectIsRecording({ alerts }: RootState): boolean {
  return alerts.enrollment?.step.name === 'recording';
}

/** The sound that the user is trying out, until it has matched. */
export function selectTrialSoundId({
  alerts: { enrollment },
}: RootState): CustomSoundId | null {
  return enrollment?.step.name === 'trial' &&
    enrollment.step.status === 'listening'
    ? enrollment.soundId
    : null;
}
