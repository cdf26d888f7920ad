import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FocusScope } from '../../components/accessibility/FocusScope';
import { useLayoutShift } from '../../components/input-guard/InputGuardProvider';
import { useViewport } from '../../components/use-viewport';
import {
  selectLiveTranscript,
  selectVisibleEntries,
} from '../../features/captions/caption-selectors';
import type { Session } from '../../features/transcripts/transcript-records';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { BoostStrip } from '../boost/BoostStrip';
import { LanguageSheet } from '../languages/LanguageSheet';
import type { TabRoutes } from '../routes';
import { UndoCorrectionBanner } from '../transcript/corrections/UndoCorrectionBanner';
import { CaptionList } from './captions/CaptionList';
import { ConversationControls } from './components/ConversationControls';
import { ConversationHeader, ReadyHeader } from './components/ListenHeader';
import { ReadyView } from './components/ReadyView';
import { SilenceView } from './components/SilenceView';
import { useStatusAnnouncement } from './hooks/use-status-announcement';
import { NoticeRegion } from './notices/NoticeRegion';
import { NoticeBanner, NoticeMessage } from './notices/NoticeViews';
import { SessionBanners } from './notices/SessionBanners';
import { useListenNotice } from './notices/use-listen-notice';
import { ReplyBar } from './reply/ReplyBar';
import { ReplyComposer } from './reply/ReplyComposer';
import { ReplyPanel } from './reply/ReplyPanel';
import { ReplyWithoutSession } from './reply/ReplyWithoutSession';
import { useReply } from './reply/use-reply';

/** A stopped session stays readable until the user clears it or starts another. */
function selectShownSession(state: RootState): Session | undefined {
  const isShown =
    state.captions.isSessionOpen || selectVisibleEntries(state).length > 0;
  return isShown ? selectLiveTranscript(state)?.session : undefined;
}

function selectIsAwaitingSpeech(state: RootState): boolean {
  const { status, partialText } = state.captions;
  return (
    status === 'listening' &&
    partialText === '' &&
    selectVisibleEntries(state).length === 0
  );
}

function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useLayoutEffect(() => {
    navigation.setOptions({
      tabBarStyle: { display: isHidden ? 'none' : 'flex' },
    });
  }, [navigation, isHidden]);
}

export function ListenScreen(): ReactElement {
  const { isShort } = useViewport();
  const isFocused = useIsFocused();
  const reply = useReply();
  const { shownReply } = reply;
  const isReplying = reply.mode !== 'closed';
  // A reply after Stop is not saved, so the saved conversation is not shown with it.
  const session = useAppSelector(state =>
    isReplying && !state.captions.isSessionOpen
      ? undefined
      : selectShownSession(state),
  );
  const isAwaitingSpeech = useAppSelector(selectIsAwaitingSpeech);
  const [areLanguagesShown, setAreLanguagesShown] = useState(false);
  const openLanguages = () => setAreLanguagesShown(true);
  const notice = useListenNotice(openLanguages);
  const isNoticeFullScreen =
    notice?.tone === 'danger' && !session && !isReplying;
  useStatusAnnouncement();
  useHiddenTabBar(shownReply !== null);
  useLayoutShift(reply.mode);

  function renderHeader(): ReactElement | null {
    if (shownReply !== null || (isShort && (session || isReplying))) {
      return null;
    }
    return session ? (
      <ConversationHeader onLanguagePress={openLanguages} />
    ) : (
      <ReadyHeader onLanguagePress={openLanguages} />
    );
  }

  function renderContent(): ReactElement {
    if (session) {
      return isAwaitingSpeech ? (
        <SilenceView />
      ) : (
        <CaptionList session={session} />
      );
    }
    if (isReplying) {
      return <ReplyWithoutSession reply={reply} />;
    }
    return isNoticeFullScreen ? (
      <NoticeMessage notice={notice} onTypePress={reply.openComposer} />
    ) : (
      <ReadyView onTypePress={reply.openComposer} />
    );
  }

  return (
    <>
      {renderHeader()}
      <View className={clsx('flex-1', isShort && 'flex-row')}>
        {shownReply && <ReplyPanel text={shownReply.text} />}
        <View className="flex-1">
          {renderContent()}
          <NoticeRegion>
            {notice && !isNoticeFullScreen && <NoticeBanner notice={notice} />}
            <SessionBanners />
            {session && (
              <UndoCorrectionBanner sessionId={session.id} hasMargins={false} />
            )}
            {!isReplying && <BoostStrip />}
          </NoticeRegion>
          {reply.mode === 'composing' && isFocused && (
            <FocusScope>
              <ReplyComposer reply={reply} />
            </FocusScope>
          )}
          {shownReply && isFocused && (
            <ReplyBar
              reply={shownReply}
              onTypePress={reply.openComposer}
              onClose={reply.close}
            />
          )}
        </View>
        {session && !isReplying && (
          <ConversationControls
            onReplyPress={reply.openComposer}
            onLanguagePress={openLanguages}
          />
        )}
      </View>
      {areLanguagesShown && (
        <LanguageSheet onClose={() => setAreLanguagesShown(false)} />
      )}
    </>
  );
}
