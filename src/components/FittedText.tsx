import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { AppText, useTextStyle } from './AppText';

/** Below this size, a word that still does not fit breaks instead. */
const MIN_FITTED_SIZE_PT = 22;

type FittedTextProps = ComponentProps<typeof AppText> & { children: string };

/** Lays `children` out invisibly with one word on each line, so its width is that of the widest word. */
function WordWidthProbe({
  children,
  variant,
  weight,
  sizePt,
  onMeasured,
}: FittedTextProps & { onMeasured(widthPt: number): void }): ReactElement {
  return (
    <View aria-hidden className="absolute h-0 w-0 overflow-hidden">
      <View className="absolute w-[2000px] items-start">
        <AppText
          variant={variant}
          weight={weight}
          sizePt={sizePt}
          onLayout={({ nativeEvent }) => onMeasured(nativeEvent.layout.width)}
        >
          {children.replace(/\s+|(-)/g, '$1\n')}
        </AppText>
      </View>
    </View>
  );
}

function MeasuredText({
  sizePt,
  ...textProps
}: FittedTextProps & { sizePt: number }): ReactElement {
  const [widthPt, setWidthPt] = useState(0);
  const [wordWidthPt, setWordWidthPt] = useState(0);
  // One point absorbs the rounding of both widths.
  const scale =
    widthPt > 0 && wordWidthPt > 0
      ? Math.min(1, widthPt / (wordWidthPt + 1))
      : 1;
  return (
    <View onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}>
      <AppText
        {...textProps}
        sizePt={Math.max(MIN_FITTED_SIZE_PT, Math.floor(sizePt * scale))}
      />
      {wordWidthPt === 0 && (
        <WordWidthProbe
          {...textProps}
          sizePt={sizePt}
          onMeasured={setWordWidthPt}
        />
      )}
    </View>
  );
}

/** Text that shrinks where its widest word would otherwise break. Its parent must stretch it. */
export function FittedText(textProps: FittedTextProps): ReactElement {
  const { fontSize } = useTextStyle(textProps);
  const { textScale } = useTheme();
  // At the default text size every word fits, so the measurement is skipped.
  return textScale > 1 && fontSize > MIN_FITTED_SIZE_PT ? (
    <MeasuredText
      key={`${fontSize} ${textProps.children}`}
      {...textProps}
      sizePt={fontSize}
    />
  ) : (
    <AppText {...textProps} />
  );
}
