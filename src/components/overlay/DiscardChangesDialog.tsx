import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  onDiscard(): void;
  onClose(): void;
}

/** Asks before a form with unsaved text closes. */
export function DiscardChangesDialog({
  onDiscard,
  onClose,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      body={t('common.discardChanges.body')}
      confirmLabel={t('common.discardChanges.confirm')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
