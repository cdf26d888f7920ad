import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { TextPromptDialog } from '../../../components/overlay/TextPromptDialog';
import { deleteSavedSession } from '../../../features/transcripts/history/history-thunks';
import { getSessionTitle } from '../../../features/transcripts/history/session-labels';
import type { Session } from '../../../features/transcripts/transcript-records';
import { useAppDispatch } from '../../../store/hooks';
import { MAX_TITLE_LENGTH } from '../../../features/transcripts/limits';
import { sessionRenamed } from '../../../features/transcripts/transcripts-slice';

interface SessionDialogProps {
  session: Session;
  onClose(): void;
}

export function RenameSessionDialog({
  session,
  onClose,
}: SessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <TextPromptDialog
      title={t('history.rename.title')}
      fieldLabel={t('history.rename.field')}
      initialValue={session.title}
      maxLength={MAX_TITLE_LENGTH}
      onSubmit={title =>
        dispatch(sessionRenamed({ sessionId: session.id, title }))
      }
      onClose={onClose}
    />
  );
}

export function DeleteSessionDialog({
  session,
  onDeleted,
  onClose,
}: SessionDialogProps & { onDeleted(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      title={t('history.delete.title')}
      body={t('history.delete.body', { title: getSessionTitle(session) })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => {
        dispatch(deleteSavedSession(session.id));
        onDeleted();
      }}
      onClose={onClose}
    />
  );
}
