import type { ComponentProps, ReactElement } from 'react';
import { fitFontSizePt } from '../theme/fit-font-size';
import { AppText, useTextStyle } from './AppText';
import { useViewport } from './use-viewport';

interface FittedTextProps extends ComponentProps<typeof AppText> {
  children: string;
  /** The part of the window's width that margins and neighbors take. */
  reservedWidthPt: number;
}

/** Text that shrinks where its longest word would otherwise break in the middle. */
export function FittedText({
  reservedWidthPt,
  ...textProps
}: FittedTextProps): ReactElement {
  const { width } = useViewport();
  const { fontSize } = useTextStyle(textProps);
  const sizePt = fitFontSizePt(
    textProps.children,
    fontSize,
    width - reservedWidthPt,
  );
  return <AppText {...textProps} sizePt={sizePt} />;
}
