import { useState, type ReactElement } from 'react';
import {
  selectLiveTranscript,
  selectVisibleEntries,
} from '../../features/captions/caption-selectors';
import { useViewport } from '../../components/use-viewport';
import type { Session } from '../../features/transcripts/transcript-records';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { LanguageSheet } from '../languages/LanguageSheet';
import { ConversationView } from './components/ConversationView';
import { ListenHeader } from './components/ListenHeader';
import { NoticeMessage } from './components/NoticeViews';
import { WelcomeView } from './components/WelcomeView';
import { useListenNotice } from './hooks/use-listen-notice';
import { useStatusAnnouncement } from './hooks/use-status-announcement';

/** A stopped session stays readable until the user clears it or starts another. */
function selectShownSession(state: RootState): Session | undefined {
  const isShown =
    state.captions.isSessionOpen || selectVisibleEntries(state).length > 0;
  return isShown ? selectLiveTranscript(state)?.session : undefined;
}

export function ListenScreen(): ReactElement {
  const { isShort } = useViewport();
  const session = useAppSelector(selectShownSession);
  const [areLanguagesShown, setAreLanguagesShown] = useState(false);
  const openLanguages = () => setAreLanguagesShown(true);
  const notice = useListenNotice(openLanguages);
  useStatusAnnouncement();

  return (
    <>
      {!(isShort && session) && (
        <ListenHeader onLanguagePress={openLanguages} />
      )}
      {session && (
        <ConversationView
          session={session}
          notice={notice}
          onLanguagePress={openLanguages}
        />
      )}
      {!session &&
        (notice ? <NoticeMessage notice={notice} /> : <WelcomeView />)}
      {areLanguagesShown && (
        <LanguageSheet onClose={() => setAreLanguagesShown(false)} />
      )}
    </>
  );
}
