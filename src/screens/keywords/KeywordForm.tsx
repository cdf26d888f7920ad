import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useTypedText } from '../../components/use-typed-text';
import {
  addKeyword,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  type KeywordError,
} from '../../features/captions/keywords/keyword-list';
import { useAppDispatch } from '../../store/hooks';

export function KeywordForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const field = useTypedText('', MAX_KEYWORD_LENGTH);
  const [listError, setListError] = useState<KeywordError | null>(null);

  function submitKeyword(): void {
    const keyword = field.submitValue();
    if (keyword === null) {
      return;
    }
    const error = dispatch(addKeyword(keyword));
    setListError(error);
    if (error === null) {
      field.setValue('');
    }
  }

  return (
    <View className="gap-3">
      <TextField
        label={t('keywords.fieldLabel')}
        value={field.value}
        error={
          listError === null
            ? field.error
            : t(`keywords.${listError}`, { maxCount: MAX_KEYWORD_COUNT })
        }
        onChangeText={text => {
          field.setValue(text);
          setListError(null);
        }}
        onSubmitEditing={submitKeyword}
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
      />
      <Button label={t('keywords.add')} icon={Plus} onPress={submitKeyword} />
    </View>
  );
}
