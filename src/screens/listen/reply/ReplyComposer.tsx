import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FocusScopeContext } from '../../../components/accessibility/FocusScope';
import { useAnnouncement } from '../../../components/accessibility/use-announcement';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { useBackHandler } from '../../../components/use-back-handler';
import { useIsKeyboardVisible } from '../../../components/use-is-keyboard-visible';
import { useViewport } from '../../../components/use-viewport';
import { selectRecognitionLanguage } from '../../../features/captions/languages/languages-slice';
import {
  savePhrase,
  type PhraseError,
} from '../../../features/captions/replies/phrases';
import { MAX_PHRASE_COUNT } from '../../../features/captions/replies/reply-settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { PhraseChips } from './PhrasePickers';
import type { ReplyFlow } from './use-reply';

/** Takes the position of the controls, so captions stay visible above it. */
export function ReplyComposer({ reply }: { reply: ReplyFlow }): ReactElement {
  const { draft, showReply, close } = reply;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isNarrow, isShort } = useViewport();
  const scope = useContext(FocusScopeContext);
  const isSessionOpen = useAppSelector(state => state.captions.isSessionOpen);
  const languageTag = useAppSelector(selectRecognitionLanguage).tag;
  const [saveResult, setSaveResult] = useState<PhraseError | 'saved' | null>(
    null,
  );
  const isSaved = saveResult === 'saved' || saveResult === 'duplicate';
  const hasDraft = draft.value !== '';
  useBackHandler(close);
  useAnnouncement(isSaved ? t('reply.phraseSaved') : null);

  function showDraft(): void {
    const text = draft.submitValue();
    if (text !== null) {
      draft.setValue('');
      showReply({ text, languageTag });
    }
  }

  function saveDraft(): void {
    const text = draft.submitValue();
    if (text !== null) {
      setSaveResult(dispatch(savePhrase(text)) ?? 'saved');
    }
  }

  return (
    <View className="gap-2 border-t border-border py-2">
      {isSessionOpen && !hasDraft && !isKeyboardVisible && (
        <PhraseChips onSelect={showReply} />
      )}
      <View className="flex-row flex-wrap items-start gap-2 px-3">
        <View
          className={hasDraft && !isShort ? 'w-full' : 'grow-[100] basis-36'}
        >
          <TextField
            ref={scope?.setInitialTarget}
            label={t('reply.fieldLabel')}
            isLabelHidden
            placeholder={t(
              isNarrow ? 'listen.toolbar.reply' : 'reply.placeholder',
            )}
            value={draft.value}
            error={
              saveResult === 'listFull'
                ? t('reply.phrases.listFull', { maxCount: MAX_PHRASE_COUNT })
                : draft.error
            }
            onChangeText={text => {
              draft.setValue(text);
              setSaveResult(null);
            }}
            onSubmitEditing={showDraft}
            returnKeyType="go"
          />
        </View>
        <Button
          label={t('common.close')}
          variant="card"
          isCompact
          className="grow"
          onPress={close}
        />
        {hasDraft && (
          <>
            <ToolbarButton
              label={t(isSaved ? 'reply.phraseSaved' : 'reply.savePhrase')}
              text={t(isSaved ? 'reply.saved' : 'reply.save')}
              icon={isSaved ? Check : BookmarkPlus}
              color={isSaved ? 'successText' : 'text'}
              onPress={saveDraft}
            />
            <Button
              label={t('reply.show')}
              isCompact
              className="grow-[3]"
              onPress={showDraft}
            />
          </>
        )}
      </View>
    </View>
  );
}
