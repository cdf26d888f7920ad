/** One family per weight and style: Android selects a bundled font by file name. */
export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  italic: 'AtkinsonHyperlegibleNext-Italic',
  semibold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const LINE_HEIGHT_RATIO = 1.27;

/** Sizes at the default system text size, and how far each follows a larger one. */
export const TEXT_VARIANTS = {
  title: { size: 28, weight: 'bold', maxScale: 1.25 },
  headline: { size: 24, weight: 'bold', maxScale: 1.5 },
  heading: { size: 20, weight: 'bold', maxScale: 1.6 },
  label: { size: 18, weight: 'semibold', maxScale: 2 },
  /** A label that shares its space with captions or other controls. */
  compactLabel: { size: 18, weight: 'semibold', maxScale: 1.4 },
  body: { size: 18, weight: 'regular', maxScale: 2 },
  secondary: { size: 16, weight: 'regular', maxScale: 2 },
  status: { size: 16, weight: 'semibold', maxScale: 1.4 },
  toolbar: { size: 14, weight: 'semibold', maxScale: 1.3 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
