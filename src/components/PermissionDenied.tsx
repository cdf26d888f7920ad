import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../permissions/permission-thunks';
import { useAppDispatch } from '../store/hooks';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

interface PermissionDeniedProps {
  /** "Microphone access is off" by default. */
  title?: string;
  body: string;
}

export function PermissionDenied({
  title,
  body,
}: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <StateMessage
      icon={MicOff}
      accent="red"
      title={title ?? t('common.microphoneDenied')}
      body={body}
    >
      <Button
        label={t('common.openSettings')}
        onPress={() => dispatch(openSystemSettings())}
      />
    </StateMessage>
  );
}
