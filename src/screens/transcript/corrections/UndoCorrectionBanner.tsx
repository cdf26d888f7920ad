import { clsx } from 'clsx';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  correctionDismissed,
  correctionUndone,
  selectTranscript,
} from '../../../features/transcripts/transcripts-slice';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';

/** Offers to undo the last move or merge. It has no timeout, so a slow reader cannot miss it. */
export function UndoCorrectionBanner({
  sessionId,
  hasMargins = true,
}: {
  sessionId: string;
  hasMargins?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const correction = useAppSelector(
    state => selectTranscript(state, sessionId)?.lastCorrection,
  );
  if (!correction) {
    return null;
  }
  return (
    <View
      className={clsx(
        'w-full max-w-content self-center',
        hasMargins && 'px-4 py-2',
      )}
    >
      <Banner
        tone="info"
        icon={UserCheck}
        title={t(`transcript.corrected.${correction.kind}`, {
          label: correction.targetLabel,
        })}
      >
        <View className="max-w-full flex-row flex-wrap justify-end gap-2">
          <Button
            label={t('common.undo')}
            isCompact
            onPress={() => dispatch(correctionUndone({ sessionId }))}
          />
          <Button
            label={t('transcript.keepCorrection')}
            variant="secondary"
            isCompact
            onPress={() => dispatch(correctionDismissed({ sessionId }))}
          />
        </View>
      </Banner>
    </View>
  );
}
