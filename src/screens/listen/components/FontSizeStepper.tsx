import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import { FONT_SIZES } from '../../../features/preferences/preferences';
import { preferencesChanged } from '../../../features/preferences/preferences-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme-context';
import { useOutline } from '../../../theme/use-outline';

const LETTER_PATH = 'M2 19 8 5l6 14M4.2 14.5h7.6';
const MINUS_PATH = 'M18 12h9';
const PLUS_PATH = `${MINUS_PATH}M22.5 7.5v9`;

/** "A−" or "A+" is drawn, so that the button's only text is its name. */
function FontSizeButton({ step }: { step: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { palette } = useTheme();
  const currentSize = useAppSelector(state => state.preferences.fontSize);
  const fontSize = FONT_SIZES[FONT_SIZES.indexOf(currentSize) + step];
  return (
    <Touchable
      role="button"
      label={t(step < 0 ? 'listen.toolbar.smaller' : 'listen.toolbar.larger')}
      isRepeatable
      disabled={fontSize === undefined}
      className="items-center justify-center"
      onPress={() => dispatch(preferencesChanged({ fontSize }))}
    >
      <Svg aria-hidden width={29} height={24}>
        <Path
          d={LETTER_PATH + (step < 0 ? MINUS_PATH : PLUS_PATH)}
          fill="none"
          stroke={palette.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

export function FontSizeStepper(): ReactElement {
  const outline = useOutline();
  return (
    <View className="flex-row items-center">
      <View className="absolute inset-0 rounded-full bg-card" style={outline} />
      <FontSizeButton step={-1} />
      <View className="h-7 w-px bg-border" />
      <FontSizeButton step={1} />
    </View>
  );
}
