import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { useBackHandler } from '../use-back-handler';
import { useTypedText } from '../use-typed-text';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

interface PromptFormProps {
  fieldLabel: string;
  initialValue: string;
  maxLength: number;
  isMultiline?: boolean;
  /** Receives trimmed, non-empty text within `maxLength`. `onClose` follows. */
  onSubmit(text: string): void;
  onClose(): void;
}

function PromptForm({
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
      <Button label={t('common.save')} onPress={submitForm} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('common.discardChanges.title')}
          body={t('common.discardChanges.body')}
          confirmLabel={t('common.discardChanges.confirm')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

export function TextPromptDialog({
  title,
  ...formProps
}: PromptFormProps & { title: string }): ReactElement {
  return (
    <Dialog title={title} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}
