import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import {
  addKeywords,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  type KeywordError,
} from '../../features/captions/keywords/keyword-list';
import { useAppDispatch } from '../../store/hooks';

/** Adds one entry or a pasted list. What could not be added stays in the field. */
export function KeywordForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<KeywordError | null>(null);

  function submitText(): void {
    const result = dispatch(addKeywords(text, { shouldVibrate: true }));
    setText(result.remainingText);
    setError(result.error);
  }

  return (
    <View className="gap-3">
      <TextField
        label={t('keywords.fieldLabel')}
        value={text}
        error={
          error &&
          t(`keywords.error.${error}`, {
            maxCount: MAX_KEYWORD_COUNT,
            maxLength: MAX_KEYWORD_LENGTH,
          })
        }
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitText}
        // A single-line field would join the lines of a pasted list.
        multiline
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
      />
      <Button
        label={t('keywords.add')}
        icon={Plus}
        isCompact
        onPress={submitText}
      />
    </View>
  );
}
