import { useColorScheme } from 'react-native';

const DARK_COLORS = {
  background: '#0B1210',
  surface: '#16201C',
  surfaceRaised: '#223029',
  text: '#EEF5F0',
  textMuted: '#9AADA3',
  accent: '#5BE39A',
  onAccent: '#06210F',
  warning: '#FFC14D',
  danger: '#FF8A80',
  temperature: '#FF9F70',
  humidity: '#63C5FF',
  fan: '#63C5FF',
  vpd: '#BBA6FF',
  rule: '#BBA6FF',
  co2: '#5FE0CB',
  relay: '#5FE0CB',
  lighting: '#FFD766',
  soilMoisture: '#D9B08C',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F1F5F1',
    surface: '#FFFFFF',
    surfaceRaised: '#E4EBE5',
    text: '#11201A',
    textMuted: '#55675E',
    accent: '#0B6B3D',
    onAccent: '#FFFFFF',
    warning: '#855000',
    danger: '#B3261E',
    temperature: '#BC4A12',
    humidity: '#0B6BB0',
    fan: '#0B6BB0',
    vpd: '#6747D1',
    rule: '#6747D1',
    co2: '#087568',
    relay: '#087568',
    lighting: '#BF8300',
    soilMoisture: '#85572F',
  },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns `hexColor`, given as `#RRGGBB`, as `#RRGGBBAA`. */
export function getTint(hexColor: string, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { field: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const typography = {
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  tag: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;
export type TextVariant = keyof typeof typography;
