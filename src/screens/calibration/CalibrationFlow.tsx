import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calibrationClosed,
  calibrationOpened,
} from '../../features/speakers/calibration/calibration-slice';
import { Button } from '../../components/Button';
import { PermissionDenied } from '../../components/PermissionDenied';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { useBackHandler } from '../../components/use-back-handler';
import { selectIsPermissionDenied } from '../../permissions/permissions-slice';
import { CALIBRATION_SAMPLE_COUNT } from '../../features/speakers/calibration/calibration-rules';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SentenceRecorder } from './components/SentenceRecorder';

interface CalibrationFlowProps {
  onCancel(): void;
  onDone(): void;
}

function WeakResult({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasProfile = useAppSelector(
    state => state.calibration.voiceProfile !== null,
  );
  return (
    <StateMessage
      icon={AudioLines}
      accent="orange"
      title={t('calibration.weak.title')}
      body={t(`calibration.weak.${hasProfile ? 'bodyWithProfile' : 'body'}`)}
    >
      <Button
        label={t('common.tryAgain')}
        onPress={() => dispatch(calibrationOpened())}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </StateMessage>
  );
}

/** The three sentences and their result. Unmounting cancels a recording and releases the microphone. */
export function CalibrationFlow({
  onCancel,
  onDone,
}: CalibrationFlowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.calibration.status);
  const sentenceIndex = useAppSelector(
    state => state.calibration.embeddings.length,
  );
  const isDenied = useAppSelector(state =>
    selectIsPermissionDenied(state, 'microphone'),
  );

  useBackHandler(status === 'completed' ? onDone : onCancel);
  useLayoutEffect(() => {
    dispatch(calibrationOpened());
    return () => {
      dispatch(calibrationClosed());
    };
  }, [dispatch]);

  if (status === 'completed') {
    return (
      <StateMessage
        icon={CircleCheck}
        accent="green"
        title={t('calibration.completed.title')}
        body={t('calibration.completed.body')}
      >
        <Button label={t('common.done')} onPress={onDone} />
      </StateMessage>
    );
  }
  if (status === 'weak' || isDenied) {
    return (
      <>
        <ScreenHeader title={t('calibration.title')} onBack={onCancel} />
        {isDenied ? (
          <PermissionDenied body={t('calibration.denied')} />
        ) : (
          <WeakResult onCancel={onCancel} />
        )}
      </>
    );
  }
  return (
    <>
      <ScreenHeader
        title={t('calibration.title')}
        onBack={onCancel}
        progress={t('calibration.progress', {
          number: sentenceIndex + 1,
          total: CALIBRATION_SAMPLE_COUNT,
        })}
      />
      <SentenceRecorder onCancel={onCancel} />
    </>
  );
}
