import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalibrationBusy } from '../../../features/speakers/calibration/calibration-slice';
import { requestRecording } from '../../../features/speakers/calibration/calibration-thunks';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RoundButton } from '../../../components/RoundButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { useViewport } from '../../../components/use-viewport';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RecordingIndicator, RING_DIAMETER_PT } from './RecordingIndicator';

const SENTENCE_NAMES = ['first', 'second', 'third'] as const;
/** Below this height, the large ring would scroll out of view while the user reads. */
const MIN_FULL_LAYOUT_HEIGHT_PT = 780;
const RECORD_BUTTON_DIAMETER_PT = 144;

/** The instruction, or the reason to read the sentence again. */
function Guidance(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useViewport();
  const problem = useAppSelector(state => state.calibration.problem);
  const instructionName = useAppSelector(({ calibration }) => {
    if (isCalibrationBusy(calibration.status)) {
      return 'reading';
    }
    return calibration.embeddings.length === 0 ? 'first' : 'next';
  });
  const instruction = t(`calibration.instruction.${instructionName}`);
  // An announcement during the recording would enter the voice profile.
  useAnnouncement(
    problem === null && instructionName !== 'reading' ? instruction : null,
  );

  return problem === null ? (
    // Two lines are reserved, so that the sentence stays in position when the recording starts.
    <View className="min-h-12 justify-end">
      <AppText
        variant={isNarrow ? 'status' : 'body'}
        weight="regular"
        color="textMuted"
        className="text-center"
      >
        {instruction}
      </AppText>
    </View>
  ) : (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title={t(`calibration.problems.${problem}.title`)}
      body={t(`calibration.problems.${problem}.body`)}
    />
  );
}

export function SentenceRecorder({
  onCancel,
}: {
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height, isNarrow } = useViewport();
  const isCompact = isNarrow || height < MIN_FULL_LAYOUT_HEIGHT_PT;
  const sentenceVariant = isCompact ? 'headline' : 'title';
  const isBusy = useAppSelector(state =>
    isCalibrationBusy(state.calibration.status),
  );
  const sentenceIndex = useAppSelector(
    state => state.calibration.embeddings.length,
  );
  const recordButtonProps = {
    label: t('calibration.record'),
    icon: Mic,
    onPress: () => dispatch(requestRecording()),
  };

  return (
    <>
      <ScrollContent>
        <View className="grow justify-center gap-4">
          <Guidance />
          <Card className={isCompact ? 'p-4' : 'px-7 py-6'}>
            <AppText
              variant={isNarrow ? 'heading' : sentenceVariant}
              className="text-center"
            >
              {t(`calibration.sentences.${SENTENCE_NAMES[sentenceIndex]}`)}
            </AppText>
          </Card>
          {!isCompact && (
            <View
              className="mt-2 items-center justify-center"
              style={{ height: RING_DIAMETER_PT }}
            >
              {isBusy ? (
                <RecordingIndicator isCompact={false} />
              ) : (
                <RoundButton
                  {...recordButtonProps}
                  diameterPt={RECORD_BUTTON_DIAMETER_PT}
                />
              )}
            </View>
          )}
        </View>
      </ScrollContent>
      <View className="w-full max-w-md self-center px-4 pb-4 pt-2">
        {!isCompact && (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        )}
        {isCompact &&
          (isBusy ? (
            <RecordingIndicator isCompact />
          ) : (
            <Button {...recordButtonProps} />
          ))}
      </View>
    </>
  );
}
