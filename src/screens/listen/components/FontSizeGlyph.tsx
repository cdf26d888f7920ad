import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme-context';

const LETTER_PATH = 'M2 19 8 5l6 14M4.2 14.5h7.6';
const MINUS_PATH = 'M18 12h9';
const PLUS_PATH = `${MINUS_PATH}M22.5 7.5v9`;

/** "A−" or "A+" as an icon, so that the button's only text is its name. */
export function FontSizeGlyph({ step }: { step: -1 | 1 }): ReactElement {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={29} height={24}>
        <Path
          d={LETTER_PATH + (step < 0 ? MINUS_PATH : PLUS_PATH)}
          fill="none"
          stroke={palette.text}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
