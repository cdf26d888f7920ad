import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercentage } from '../../../features/alerts/alert-texts';
import { detectionDeleted } from '../../../features/alerts/detection-log-slice';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { Section } from '../../../components/Section';
import { formatDate } from '../../../i18n/format';
import type { Detection } from '../../../features/alerts/detection-repository';
import { useAppDispatch } from '../../../store/hooks';

interface DetailRowProps {
  label: string;
  value: string;
}

function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 p-4">
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="label" className="shrink">
        {value}
      </AppText>
    </View>
  );
}

interface DetectionSheetProps {
  detection: Detection;
  onClose(): void;
}

export function DetectionSheet({
  detection,
  onClose,
}: DetectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, confidence, detectedAt, lastDetectedAt, count } = detection;
  const epochMs = Date.parse(detectedAt);

  function deleteEntry(): void {
    onClose();
    dispatch(detectionDeleted(id));
  }

  return (
    <Sheet title={getSoundLabel(detection)} onClose={onClose}>
      <Section>
        <DetailRow
          label={t('alerts.log.date')}
          value={formatDate(epochMs, 'fullDate')}
        />
        <DetailRow
          label={t('alerts.log.time')}
          value={formatDate(epochMs, 'timeWithSeconds')}
        />
        {count > 1 && (
          <DetailRow
            label={t('alerts.log.lastTime')}
            value={formatDate(Date.parse(lastDetectedAt), 'timeWithSeconds')}
          />
        )}
        {count > 1 && (
          <DetailRow label={t('alerts.log.count')} value={String(count)} />
        )}
        <DetailRow
          label={t('alerts.log.confidence')}
          value={formatPercentage(confidence)}
        />
      </Section>
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="danger"
        onPress={deleteEntry}
      />
    </Sheet>
  );
}
