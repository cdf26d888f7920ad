import { BRAND_MARK } from '../../src/theme/brand-mark';

/** The radial gradient behind the mark. `centerY` and `radius` are fractions of the icon size. */
export const GLOW = { color: '#2F8BFF', centerY: 0.4, radius: 0.62 };

/** The transform that centers the mark on a square canvas, at `markFraction` of its width. */
export function computeMarkTransform(
  canvasSize: number,
  markFraction: number,
): { offset: number; scale: number } {
  const markSize = canvasSize * markFraction;
  return {
    offset: roundCoordinate((canvasSize - markSize) / 2),
    scale: roundCoordinate(markSize / BRAND_MARK.viewBoxSize),
  };
}

export function roundCoordinate(value: number): number {
  return Number(value.toFixed(4));
}
