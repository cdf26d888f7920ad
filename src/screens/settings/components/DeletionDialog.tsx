import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/overlay/Dialog';
import { LoadingState } from '../../../components/StateMessage';
import { useAppCommands } from '../../../store/app-commands';
import { incompleteDeletionFound } from '../../../store/app-slice';
import { useAppDispatch } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';

interface DeletionDialogProps {
  scope: 'allData' | 'settings';
  onClose(): void;
}

/** Confirms a deletion, blocks the app while it runs and reports a failure. Success relaunches the app, which unmounts it. */
export function DeletionDialog({
  scope,
  onClose,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deleteAllData, relaunchApp, resetSettings } = useAppCommands();
  const { diagnostics } = useServices();
  const [status, setStatus] = useState<'confirming' | 'pending' | 'failed'>(
    'confirming',
  );

  function startDeletion(): void {
    setStatus('pending');
    const deletion = scope === 'allData' ? deleteAllData() : resetSettings();
    dispatch(deletion).catch(error => {
      diagnostics.recordError(`deletion.${scope}Failed`, error);
      setStatus('failed');
    });
  }

  async function abandonDeletion(): Promise<void> {
    onClose();
    await dispatch(relaunchApp());
    if (scope === 'allData') {
      // Failing storage may not have accepted the deletion's marker either.
      dispatch(incompleteDeletionFound());
    }
  }

  switch (status) {
    case 'confirming':
      return (
        <Dialog
          title={t(`settings.deletion.${scope}.title`)}
          body={t(`settings.deletion.${scope}.body`)}
          onClose={onClose}
        >
          <Button
            label={t(`settings.deletion.${scope}.confirm`)}
            variant="danger"
            onPress={startDeletion}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </Dialog>
      );
    case 'pending':
      return (
        <Dialog
          title={t('settings.deletion.pending')}
          content={<LoadingState />}
          onClose={() => {}}
        />
      );
    case 'failed':
      return (
        <Dialog
          title={t('settings.deletion.failedTitle')}
          body={t('settings.deletion.failedBody')}
          onClose={abandonDeletion}
        >
          <Button label={t('common.tryAgain')} onPress={startDeletion} />
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={abandonDeletion}
          />
        </Dialog>
      );
  }
}
