import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { StateMessage } from '../../components/StateMessage';
import { useAppCommands } from '../../store/app-commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { ShareDiagnosticsButton } from '../diagnostics/ShareDiagnosticsButton';
import { DeletionDialog } from '../settings/components/DeletionDialog';
import { BottomInset } from './BottomInset';

function selectFailedScope({
  app,
}: RootState): 'settings' | 'allData' | 'loader' {
  switch (app.launchStatus) {
    case 'settingsFailed':
      return 'settings';
    case 'databaseFailed':
      return 'allData';
    default:
      return 'loader';
  }
}

/** Shown when storage cannot be read at launch. Unreadable settings never cost the conversations. */
export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { launchApp } = useAppCommands();
  const scope = useAppSelector(selectFailedScope);
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>(
    'idle',
  );
  const [isDeleting, setIsDeleting] = useState(false);

  async function retryLaunch(): Promise<void> {
    setRetryStatus('pending');
    await dispatch(launchApp());
    // A successful launch unmounts this screen.
    setRetryStatus('failed');
  }

  return (
    <BottomInset>
      <StateMessage
        icon={HardDrive}
        accent="orange"
        title={t(`settings.recovery.${scope}.title`)}
        body={t(`settings.recovery.${scope}.body`)}
      >
        {retryStatus === 'failed' && (
          <ErrorText
            message={t('settings.recovery.retryFailed')}
            className="text-center"
          />
        )}
        <Button
          label={t('common.tryAgain')}
          disabled={retryStatus === 'pending'}
          onPress={retryLaunch}
        />
        <ShareDiagnosticsButton variant="secondary" />
        {scope !== 'loader' && (
          <Button
            label={t(`settings.recovery.${scope}.erase`)}
            variant="secondary"
            disabled={retryStatus === 'pending'}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </StateMessage>
      {isDeleting && scope !== 'loader' && (
        <DeletionDialog scope={scope} onClose={() => setIsDeleting(false)} />
      )}
    </BottomInset>
  );
}
