import AudioLines from 'lucide-react-native/icons/audio-lines';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteVoiceProfile,
  loadVoiceProfile,
} from '../../../features/speakers/calibration/calibration-thunks';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { StateMessage } from '../../../components/StateMessage';
import { formatDate } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function OpenSessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isSessionOpen = useAppSelector(state => state.captions.isSessionOpen);
  return isSessionOpen ? (
    <AppText variant="secondary" color="warningText" className="text-center">
      {t('calibration.captionsNotice')}
    </AppText>
  ) : null;
}

function DeleteProfileButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('calibration.profile.delete')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('calibration.deleteDialog.title')}
          body={t('calibration.deleteDialog.body')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => dispatch(deleteVoiceProfile())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Offers the first calibration, or to redo or delete the existing one. */
export function ProfileOverview({
  onStart,
}: {
  onStart(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const voiceProfile = useAppSelector(state => state.calibration.voiceProfile);
  const isUnreadable = useAppSelector(
    state => state.calibration.isProfileUnreadable,
  );

  if (isUnreadable) {
    return (
      <StateMessage
        icon={TriangleAlert}
        accent="orange"
        title={t('calibration.unreadable.title')}
        body={t('calibration.unreadable.body')}
      >
        <OpenSessionNotice />
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(loadVoiceProfile())}
        />
        <Button
          label={t('calibration.profile.redo')}
          variant="secondary"
          onPress={onStart}
        />
        <DeleteProfileButton />
      </StateMessage>
    );
  }
  if (voiceProfile === null) {
    return (
      <StateMessage
        icon={AudioLines}
        title={t('calibration.intro.title')}
        body={t('calibration.intro.body')}
      >
        <OpenSessionNotice />
        <Button label={t('calibration.intro.start')} onPress={onStart} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={UserRoundCheck}
      accent="green"
      title={t('calibration.profile.title')}
      body={t('calibration.profile.body', {
        date: formatDate(Date.parse(voiceProfile.createdAt), 'fullDate'),
      })}
    >
      <OpenSessionNotice />
      <Button label={t('calibration.profile.redo')} onPress={onStart} />
      <DeleteProfileButton />
    </StateMessage>
  );
}
