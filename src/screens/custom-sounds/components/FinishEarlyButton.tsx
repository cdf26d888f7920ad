import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { earlyFinishRequested } from '../../../features/alerts/custom-sounds/enrollment-slice';
import { useAppDispatch } from '../../../store/hooks';

export function FinishEarlyButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('customSounds.recording.finishEarly')}
      variant="plain"
      isCompact
      onPress={() => dispatch(earlyFinishRequested())}
    />
  );
}
