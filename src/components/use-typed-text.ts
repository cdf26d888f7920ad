import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTypedText } from '../text/typed-text';

export interface TypedText {
  value: string;
  setValue(value: string): void;
  /** The message to show beside the field. */
  error: string | null;
  /** Returns the cleaned text, or null after setting `error`. */
  submitValue(): string | null;
}

/** State of a field whose text must be non-empty and within `maxLength`. Excess text is reported, never cut. */
export function useTypedText(
  initialValue: string,
  maxLength: number,
): TypedText {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseTypedText(value, maxLength);
  const isErrorShown = result.error === 'tooLong' || isSubmitted;

  return {
    value,
    setValue(newValue) {
      setValue(newValue);
      setIsSubmitted(false);
    },
    error:
      result.error !== null && isErrorShown
        ? t(`common.textError.${result.error}`, { maxLength })
        : null,
    submitValue() {
      setIsSubmitted(true);
      return result.error === null ? result.text : null;
    },
  };
}
