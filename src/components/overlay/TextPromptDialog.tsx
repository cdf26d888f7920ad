import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { useBackHandler } from '../use-back-handler';
import { useTypedText } from '../use-typed-text';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { DialogPanel } from './Dialog';
import { Overlay } from './Overlay';

interface PromptFormProps {
  title: string;
  fieldLabel: string;
  initialValue: string;
  maxLength: number;
  isMultiline?: boolean;
  /** Receives trimmed, non-empty text within `maxLength`. `onClose` follows. */
  onSubmit(text: string): void;
  onClose(): void;
}

function PromptForm({
  title,
  fieldLabel,
  initialValue,
  maxLength,
  isMultiline = false,
  onSubmit,
  onClose,
}: PromptFormProps): ReactElement {
  const { t } = useTranslation();
  const field = useTypedText(initialValue, maxLength);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // One back action too many, meant for the keyboard, must not lose what was typed.
  useBackHandler(() =>
    field.value === initialValue ? onClose() : setIsConfirmingDiscard(true),
  );

  function submitForm(): void {
    const text = field.submitValue();
    if (text !== null) {
      onSubmit(text);
      onClose();
    }
  }

  return (
    <>
      <DialogPanel
        title={title}
        onClose={onClose}
        content={
          <TextField
            label={fieldLabel}
            value={field.value}
            error={field.error}
            onChangeText={field.setValue}
            onSubmitEditing={submitForm}
            submitBehavior="submit"
            returnKeyType="done"
            autoFocus
            multiline={isMultiline}
            numberOfLines={isMultiline ? 5 : 1}
            selectTextOnFocus={!isMultiline}
          />
        }
      >
        {/* One row leaves room for the field above the keyboard. */}
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isCompact
            className="grow"
            onPress={onClose}
          />
          <Button
            label={t('common.save')}
            isCompact
            className="grow"
            onPress={submitForm}
          />
        </View>
      </DialogPanel>
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

export function TextPromptDialog(props: PromptFormProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <PromptForm {...props} />
    </Overlay>
  );
}
