import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUIRED_RECORDING_COUNT } from '../../audio/custom-sounds/enrollment';
import { PermissionDenied } from '../../components/PermissionDenied';
import { ScreenHeader } from '../../components/ScreenHeader';
import { selectCustomSound } from '../../features/alerts/custom-sounds/custom-sound-selectors';
import {
  openEnrollment,
  saveEnrolledSound,
} from '../../features/alerts/custom-sounds/custom-sound-thunks';
import {
  enrollmentClosed,
  type EnrollmentState,
} from '../../features/alerts/custom-sounds/enrollment-slice';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootRoutes } from '../routes';
import { DiscardGuard } from './components/DiscardGuard';
import { IntroStep } from './components/IntroStep';
import { NameForm } from './components/NameForm';
import { ProblemStep } from './components/ProblemStep';
import { RecordingStep } from './components/RecordingStep';
import { TrialStep } from './components/TrialStep';

function CurrentStep({
  purpose,
  soundId,
  step,
  durationsMs,
}: EnrollmentState): ReactElement | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sound = useAppSelector(state => selectCustomSound(state, soundId));
  const isDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );
  if (isDenied && step.name !== 'naming') {
    return <PermissionDenied body={t('customSounds.microphoneDenied')} />;
  }
  switch (step.name) {
    case 'intro':
      return <IntroStep isImproving={purpose === 'improve'} />;
    case 'recording':
      return (
        <RecordingStep
          step={step}
          durationsMs={durationsMs}
          earlierRecordingCount={
            purpose === 'improve' ? sound?.recordingCount : undefined
          }
        />
      );
    case 'naming':
      return <NameForm onSave={value => dispatch(saveEnrolledSound(value))} />;
    case 'trial':
      return sound && <TrialStep sound={sound} status={step.status} />;
    default:
      return <ProblemStep step={step} hasRecordings={durationsMs.length > 0} />;
  }
}

export function EnrollmentScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'Enrollment'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { purpose, soundId } = route.params;
  const enrollment = useAppSelector(state => state.alerts.enrollment);
  const stepName = enrollment?.step.name;
  const recordingCount = enrollment?.durationsMs.length ?? 0;

  useEffect(() => {
    dispatch(openEnrollment(purpose, soundId));
    return () => {
      dispatch(enrollmentClosed());
    };
  }, [dispatch, purpose, soundId]);

  return (
    <>
      <ScreenHeader
        title={t(
          stepName === 'naming'
            ? 'customSounds.naming.title'
            : `customSounds.${purpose}`,
        )}
        onBack={() => navigation.goBack()}
        progress={
          stepName === 'recording' && purpose !== 'improve'
            ? t('customSounds.recording.progress', {
                number: recordingCount + 1,
                total: REQUIRED_RECORDING_COUNT,
              })
            : undefined
        }
      />
      {enrollment && <CurrentStep {...enrollment} />}
      <DiscardGuard
        isActive={recordingCount > 0}
        title={t('customSounds.discard.title')}
        body={t('customSounds.discard.body')}
      />
    </>
  );
}
