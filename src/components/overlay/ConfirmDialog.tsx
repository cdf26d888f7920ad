import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} body={body} onClose={onClose}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
}
