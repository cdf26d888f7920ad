import { ACCENTS, getTintToken, PALETTES, PALETTE_NAMES } from './palettes';

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(PALETTE_NAMES)('the %s palette', name => {
  const palette = PALETTES[name];
  const minimumContrast = name.endsWith('HighContrast') ? 7 : 4.5;

  it.each(['background', 'card', 'control'] as const)(
    'reaches the minimum contrast for every text color on %s',
    surface => {
      const textColors = [
        palette.text,
        palette.textMuted,
        palette.primaryText,
        palette.dangerText,
        palette.successText,
        palette.warningText,
        ...ACCENTS.map(accent => palette[accent]),
      ];

      const failingColors = textColors.filter(
        color => computeContrast(color, palette[surface]) < minimumContrast,
      );

      expect(failingColors).toEqual([]);
    },
  );

  it.each(ACCENTS)(
    'reaches the minimum contrast for texts on the %s tint',
    accent => {
      const contrasts = [palette[accent], palette.text, palette.textMuted].map(
        color => computeContrast(color, palette[getTintToken(accent)]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minimumContrast);
    },
  );

  it.each([
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['onHighlight', 'highlight'],
    ['warningText', 'warningTint'],
    ['textMuted', 'warningTint'],
    ...ACCENTS.map(accent => ['onAccent', accent] as const),
  ] as const)('reaches the minimum contrast for %s on %s', (text, fill) => {
    expect(
      computeContrast(palette[text], palette[fill]),
    ).toBeGreaterThanOrEqual(minimumContrast);
  });
});
