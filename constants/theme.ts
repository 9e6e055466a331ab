import type { Ionicons } from '@expo/vector-icons';

export type IconName = keyof typeof Ionicons.glyphMap;
export type ColorScheme = 'light' | 'dark';

export const ACCENT_NAMES = ['green', 'blue', 'orange', 'purple', 'red', 'teal'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

/** A foreground colour and the tint that it is legible on. */
export interface Tone {
  color: string;
  tint: string;
}

const ACCENTS: Record<ColorScheme, Record<AccentName, Tone>> = {
  light: {
    green: { color: '#27742C', tint: '#E8F5E9' },
    blue: { color: '#1565C0', tint: '#E3F2FD' },
    orange: { color: '#A84A00', tint: '#FFF3E0' },
    purple: { color: '#8E24AA', tint: '#F3E5F5' },
    red: { color: '#BF2424', tint: '#FFEBEE' },
    teal: { color: '#00736A', tint: '#E0F2F1' },
  },
  dark: {
    green: { color: '#7BD180', tint: '#1A3D20' },
    blue: { color: '#7DBDF8', tint: '#1A2D4A' },
    orange: { color: '#FFB35C', tint: '#3D2A10' },
    purple: { color: '#D9A0E4', tint: '#2A1A3D' },
    red: { color: '#FF9A93', tint: '#3D1919' },
    teal: { color: '#5CD0C4', tint: '#1A3333' },
  },
};

const LIGHT_COLORS = {
  background: '#F7F8FA',
  card: '#FFFFFF',
  cardGradientStart: '#FFFFFF',
  cardGradientEnd: '#F4F4F8',
  border: '#E5E7EB',
  /** The outline of a field or an unselected control, and a divider on a card. */
  controlBorder: '#CDD1D8',
  text: '#1A1A2E',
  secondaryText: '#5C6370',
  onAccent: '#FFFFFF',
  danger: '#BF2424',
  dangerTint: '#FEE2E2',
  warning: '#8A5300',
  warningTint: '#FFF4DB',
  backdrop: 'rgba(0, 0, 0, 0.35)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#1C1C1E',
  card: '#2C2C2E',
  cardGradientStart: '#3A3A3C',
  cardGradientEnd: '#2C2C2E',
  border: '#3A3A3C',
  controlBorder: '#55555A',
  text: '#F2F2F7',
  secondaryText: '#AEAEB4',
  onAccent: '#1C1C1E',
  danger: '#FF9A93',
  dangerTint: '#3D1919',
  warning: '#FFC866',
  warningTint: '#3D2E10',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: typeof LIGHT_COLORS & { accent: string; accentTint: string };
  accents: Record<AccentName, Tone>;
}

export type ColorName = keyof Theme['colors'];

export function buildTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  const { color, tint } = ACCENTS[scheme][accentName];
  const baseColors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return {
    scheme,
    colors: { ...baseColors, accent: color, accentTint: tint },
    accents: ACCENTS[scheme],
  };
}

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const CARD_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.12)';
export const MAX_FONT_SCALE = 2;
/** For text in a bar that does not scroll, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 56;
