import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { ScopeHeading } from '../../../components/accessibility/ScopeHeading';
import { AppText } from '../../../components/AppText';
import { ScrollRegion } from '../../../components/ScrollRegion';

/** In descending order. At the last size, the text scrolls and a word that is still too wide breaks. */
const SIZES_PT = [
  120, 108, 96, 88, 80, 72, 66, 60, 55, 50, 46, 42, 38, 35, 32, 29, 26, 24, 22,
  20,
];

/** White space, a hyphen, or a character of Thai, Lao, Myanmar, Khmer, Chinese or Japanese. */
const LINE_BREAK_OPPORTUNITY =
  /\s+|([-\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3000-\u9fff\uff00-\uffef])/g;

interface Size {
  width: number;
  height: number;
}

interface SizeProbesProps {
  text: string;
  box: Size;
  onMeasured(sizePt: number): void;
}

/** Lays `text` out invisibly at every size, and reports the largest that fits `box` in whole words. */
function SizeProbes({ text, box, onMeasured }: SizeProbesProps): ReactElement {
  const [measurements] = useState(() => ({
    heightsBySizePt: new Map<number, number>(),
    wordWidthEm: 0,
  }));

  function reportIfComplete(): void {
    const { heightsBySizePt, wordWidthEm } = measurements;
    if (wordWidthEm > 0 && heightsBySizePt.size === SIZES_PT.length) {
      const fittingSizePt = SIZES_PT.find(
        sizePt =>
          sizePt * wordWidthEm < box.width - 1 &&
          heightsBySizePt.get(sizePt)! <= box.height,
      );
      onMeasured(fittingSizePt ?? Math.min(...SIZES_PT));
    }
  }

  return (
    <View aria-hidden className="absolute h-0 w-0 overflow-hidden">
      <View className="absolute w-[8000px] items-start">
        <AppText
          weight="bold"
          sizePt={SIZES_PT[0]}
          onLayout={({ nativeEvent: { layout } }) => {
            measurements.wordWidthEm = layout.width / SIZES_PT[0];
            reportIfComplete();
          }}
        >
          {text.replace(LINE_BREAK_OPPORTUNITY, '$1\n')}
        </AppText>
        {SIZES_PT.map(sizePt => (
          <AppText
            key={sizePt}
            weight="bold"
            sizePt={sizePt}
            style={{ width: box.width }}
            onLayout={({ nativeEvent: { layout } }) => {
              measurements.heightsBySizePt.set(sizePt, layout.height);
              reportIfComplete();
            }}
          >
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Fills its parent with `text`, as large as fits without breaking a word. */
export function LargestText({ text }: { text: string }): ReactElement {
  const [box, setBox] = useState<Size | null>(null);
  const [fit, setFit] = useState<{ key: string; sizePt: number } | null>(null);
  const key = JSON.stringify([text, box]);
  const isMeasured = fit?.key === key;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBox({ width: layout.width, height: layout.height });
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <ScrollRegion contentContainerClassName="grow justify-center">
        <ScopeHeading
          testID="reply-text"
          weight="bold"
          color={fit === null ? 'primary' : 'onPrimary'}
          sizePt={fit?.sizePt}
          className="text-center"
        >
          {text}
        </ScopeHeading>
      </ScrollRegion>
      {box !== null && !isMeasured && (
        <SizeProbes
          key={key}
          text={text}
          box={box}
          onMeasured={sizePt => setFit({ key, sizePt })}
        />
      )}
    </View>
  );
}
