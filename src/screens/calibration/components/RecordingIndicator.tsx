import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LevelBars } from '../../../components/LevelBars';
import { MIN_CALIBRATION_DURATION_MS } from '../../../features/speakers/calibration/calibration-rules';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { ProgressRing } from './ProgressRing';

export const RING_DIAMETER_PT = 196;

function selectProgress({ calibration }: RootState): number {
  return Math.min(1, calibration.capturedMs / MIN_CALIBRATION_DURATION_MS);
}

function selectPromptName({ calibration: { status, capturedMs } }: RootState) {
  if (status !== 'recording') {
    return 'busy';
  }
  if (capturedMs === 0) {
    return 'waiting';
  }
  return capturedMs < MIN_CALIBRATION_DURATION_MS ? 'reading' : 'finishing';
}

/** The ring, the live level and what to do now. The compact form has the height of a button. */
export function RecordingIndicator({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector(selectProgress);
  const prompt = t(`calibration.ring.${useAppSelector(selectPromptName)}`);

  return isCompact ? (
    <View className="flex-row items-center justify-center gap-3">
      <ProgressRing progress={progress} diameterPt={64} strokeWidthPt={7}>
        <LevelBars color="primaryText" heightPt={19} />
      </ProgressRing>
      <AppText variant="heading" className="shrink">
        {prompt}
      </AppText>
    </View>
  ) : (
    <ProgressRing
      progress={progress}
      diameterPt={RING_DIAMETER_PT}
      strokeWidthPt={14}
    >
      <LevelBars color="primaryText" heightPt={48} />
      <AppText variant="status" weight="bold">
        {prompt}
      </AppText>
    </ProgressRing>
  );
}
