import Keyboard from 'lucide-react-native/icons/keyboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { useBackHandler } from '../../../components/use-back-handler';
import { useViewport } from '../../../components/use-viewport';
import type { Reply } from '../../../features/captions/replies/phrases';
import { rotationToggled } from '../../../features/captions/replies/replies-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { NoticeRegion } from '../notices/NoticeRegion';
import { useSpeech, type SpeechStatus } from './use-speech';

/** The user may not hear the utterance, so the screen says what became of it. */
function SpeechNotice({
  status,
}: {
  status: SpeechStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnSpeaker = useAppSelector(
    state => state.boost.route.kind === 'other',
  );
  if (status === 'ended') {
    return null;
  }
  return (
    <NoticeRegion>
      {status === 'speaking' ? (
        <Banner
          tone={isOnSpeaker ? 'info' : 'warning'}
          icon={Volume2}
          title={t(
            isOnSpeaker ? 'reply.speaking' : 'reply.speakingInHeadphones',
          )}
        />
      ) : (
        <Banner
          tone="warning"
          icon={VolumeX}
          title={t(`reply.speechProblem.${status}Title`)}
          body={t(`reply.speechProblem.${status}`)}
        />
      )}
    </NoticeRegion>
  );
}

interface ReplyBarProps {
  reply: Reply;
  onTypePress(): void;
  onClose(): void;
}

/** Replaces both the controls and the tab bar while a reply is shown. */
export function ReplyBar({
  reply,
  onTypePress,
  onClose,
}: ReplyBarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useViewport();
  const { status, toggleSpeech } = useSpeech(reply);
  const isSpeaking = status === 'speaking';
  useBackHandler(onClose);

  return (
    <>
      <SpeechNotice status={status} />
      <View
        className="w-full max-w-content flex-row flex-wrap gap-1 self-center p-2"
        // In landscape, the navigator keeps the screen clear of the home indicator.
        style={!isShort && { marginBottom: bottom }}
      >
        <ToolbarButton
          label={t('reply.rotate')}
          icon={RefreshCw}
          onPress={() => dispatch(rotationToggled())}
        />
        <ToolbarButton
          label={t(isSpeaking ? 'reply.silence' : 'reply.speak')}
          icon={isSpeaking ? VolumeX : Volume2}
          className="min-w-[68px]"
          onPress={toggleSpeech}
        />
        <ToolbarButton
          label={t('reply.type')}
          icon={Keyboard}
          onPress={onTypePress}
        />
        <Button
          label={t('common.done')}
          isCompact
          className="min-h-16 grow-[2]"
          onPress={onClose}
        />
      </View>
    </>
  );
}
