import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK } from '../theme/brand-mark';

const TILE_RADIUS_RATIO = 0.23;
const MARK_SIZE_RATIO = 0.75;

/** The app icon. */
export function BrandMark({ sizePt }: { sizePt: number }): ReactElement {
  const { viewBoxSize, backgroundColor } = BRAND_MARK;
  const markSize = sizePt * MARK_SIZE_RATIO;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: sizePt,
        height: sizePt,
        borderRadius: sizePt * TILE_RADIUS_RATIO,
        backgroundColor,
      }}
    >
      <Svg
        width={markSize}
        height={markSize}
        viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      >
        <Path
          d={BRAND_MARK.bubblePath}
          fill={BRAND_MARK.bubbleColor}
          fillRule="evenodd"
        />
        <Path d={BRAND_MARK.raysPath} fill={BRAND_MARK.raysColor} />
      </Svg>
    </View>
  );
}
