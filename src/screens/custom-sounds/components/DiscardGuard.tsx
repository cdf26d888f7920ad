import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  body: string;
}

/** While active, asks before the screen closes by a button, a swipe or the system's back action. */
export function DiscardGuard({
  isActive,
  title,
  body,
}: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));
  return (
    pendingAction && (
      <ConfirmDialog
        title={title}
        body={body}
        confirmLabel={t('common.discardChanges.confirm')}
        isDestructive
        onConfirm={() => navigation.dispatch(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}
