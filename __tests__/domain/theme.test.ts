import { ACCENT_NAMES, buildTheme } from '@/constants/theme';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  test.each(ACCENT_NAMES)('keeps a text contrast of 4.5 with the %s accent', (accentName) => {
    const { colors } = buildTheme(scheme, accentName);
    const surfaces = [
      colors.background,
      colors.card,
      colors.cardGradientStart,
      colors.cardGradientEnd,
    ];
    const textColors = [
      colors.text,
      colors.secondaryText,
      colors.accent,
      colors.danger,
      colors.warning,
    ];
    const pairs = [
      ...textColors.flatMap((color) => surfaces.map((surface) => [color, surface] as const)),
      [colors.onAccent, colors.accent],
      [colors.accent, colors.accentTint],
      [colors.danger, colors.dangerTint],
      [colors.warning, colors.warningTint],
    ] as const;

    expect(pairs.filter(([first, second]) => calculateContrast(first, second) < 4.5)).toEqual([]);
  });
});
