import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FocusScopeContext } from '../../../components/accessibility/FocusScope';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useBackHandler } from '../../../components/use-back-handler';
import { useIsKeyboardVisible } from '../../../components/use-is-keyboard-visible';
import type { TypedText } from '../../../components/use-typed-text';
import { useViewport } from '../../../components/use-viewport';
import { useOutline } from '../../../theme/use-outline';

interface PhraseListProps {
  onShow(text: string): void;
}

function PhraseList({ onShow }: PhraseListProps): ReactElement {
  const { t } = useTranslation();
  const outline = useOutline();
  const phrases = Object.values(
    t('listen.reply.phrases', { returnObjects: true }),
  );
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('listen.reply.phrasesLabel')}
      className="grow-0"
      contentContainerClassName="gap-2 px-4"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {phrases.map(phrase => (
        <Touchable
          role="button"
          key={phrase}
          label={phrase}
          className="max-w-[200px] justify-center rounded-card bg-card px-4 py-2"
          style={outline}
          onPress={() => onShow(phrase)}
        >
          <AppText variant="status" color="primaryText">
            {phrase}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface ReplyComposerProps extends PhraseListProps {
  draft: TypedText;
  onClose(): void;
}

/** Takes the toolbar's position, so captions stay visible above it. */
export function ReplyComposer({
  draft,
  onShow,
  onClose,
}: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isNarrow } = useViewport();
  const scope = useContext(FocusScopeContext);
  const hasDraft = draft.value !== '';
  useBackHandler(onClose);

  function showDraft(): void {
    const text = draft.submitValue();
    if (text !== null) {
      draft.setValue('');
      onShow(text);
    }
  }

  return (
    <View className="gap-2 border-t border-border py-2">
      {!hasDraft && !isKeyboardVisible && <PhraseList onShow={onShow} />}
      <View className="flex-row flex-wrap items-start gap-2 px-4">
        <View className="grow-[100] basis-36">
          <TextField
            ref={scope?.setInitialTarget}
            label={t('listen.reply.fieldLabel')}
            isLabelHidden
            placeholder={t(
              isNarrow ? 'listen.toolbar.reply' : 'listen.reply.placeholder',
            )}
            value={draft.value}
            error={draft.error}
            onChangeText={draft.setValue}
            onSubmitEditing={showDraft}
            returnKeyType="go"
          />
        </View>
        {hasDraft && (
          <Button
            label={t('listen.reply.show')}
            isCompact
            className="grow"
            onPress={showDraft}
          />
        )}
        <Button
          label={t('common.close')}
          variant="card"
          isCompact
          className="grow"
          onPress={onClose}
        />
      </View>
    </View>
  );
}
