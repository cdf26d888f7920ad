import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Copy from 'lucide-react-native/icons/copy';
import EarOff from 'lucide-react-native/icons/ear-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Speech from 'lucide-react-native/icons/speech';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { selectCustomSound } from '../../../features/alerts/custom-sounds/custom-sound-selectors';
import { startEnrollmentListening } from '../../../features/alerts/custom-sounds/custom-sound-thunks';
import type { EnrollmentStep } from '../../../features/alerts/custom-sounds/enrollment-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { FinishEarlyButton } from './FinishEarlyButton';

const PROBLEM_ICONS = {
  tooQuiet: Volume1,
  speech: Speech,
  noise: AudioWaveform,
  different: Shuffle,
  timeout: EarOff,
  interrupted: Pause,
  microphoneFailed: MicOff,
};

interface ProblemStepProps {
  step: Extract<EnrollmentStep, { name: 'stopped' | 'rejected' | 'duplicate' }>;
  hasRecordings: boolean;
}

export function ProblemStep({
  step,
  hasRecordings,
}: ProblemStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherName = useAppSelector(state =>
    step.name === 'duplicate'
      ? selectCustomSound(state, step.otherId)?.name
      : undefined,
  );

  function describeProblem() {
    if (step.name === 'duplicate') {
      const title = t('customSounds.duplicate.title', {
        name: otherName ?? '',
      });
      return { icon: Copy, title, body: t('customSounds.duplicate.body') };
    }
    const problem = step.name === 'stopped' ? step.cause : step.problem;
    return {
      icon: PROBLEM_ICONS[problem],
      title: t(`customSounds.problems.${problem}.title`),
      body: t(`customSounds.problems.${problem}.body`),
    };
  }

  return (
    <StateMessage accent="orange" {...describeProblem()}>
      <Button
        label={t('common.tryAgain')}
        onPress={() => dispatch(startEnrollmentListening())}
      />
      {hasRecordings && <FinishEarlyButton />}
    </StateMessage>
  );
}
