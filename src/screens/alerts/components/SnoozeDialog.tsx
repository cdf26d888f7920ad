import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/overlay/Dialog';
import { snoozeSound } from '../../../features/alerts/snooze';
import type { Sound } from '../../../features/alerts/sound';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { useAppDispatch } from '../../../store/hooks';

const DURATIONS = ['tenMinutes', 'oneHour'] as const;

interface SnoozeDialogProps {
  sound: Sound;
  onClose(): void;
}

export function SnoozeDialog({
  sound,
  onClose,
}: SnoozeDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('alerts.snooze.title', { sound: getSoundLabel(sound) })}
      body={t('alerts.snooze.body')}
      onClose={onClose}
    >
      {DURATIONS.map(duration => (
        <Button
          key={duration}
          label={t(`alerts.snooze.${duration}`)}
          isCompact
          onPress={() => {
            onClose();
            dispatch(snoozeSound(sound.type, duration));
          }}
        />
      ))}
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isCompact
        onPress={onClose}
      />
    </Dialog>
  );
}
