import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const MAX_WIDTH = 640;
export const GUTTER = 12;
export const RADIUS = 16;
export const TOUCH_SIZE = 48;

const font = (fontSize, fontWeight) => ({ ...MD3LightTheme.fonts.default, fontSize, fontWeight });

// Paper's fixed line heights would clip Devanagari's vowel marks.
const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([name, { lineHeight, ...rest }]) => [name, rest])
);

export const TYPE = {
  hero: font(30, '700'),
  time: font(18, '700'),
  title: font(16, '700'),
  body: font(16, '400'),
  strong: font(14, '700'),
  small: font(14, '400'),
  badge: font(12, '700'),
};

const createTheme = (base, colors) => ({
  ...base,
  fonts,
  colors: {
    ...base.colors,
    amber: '#F5C04E',
    onAmber: '#1C1B1F',
    onCityColor: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    error: colors.primary,
    outline: colors.onSurfaceVariant,
    secondaryContainer: colors.onSurface,
    onSecondaryContainer: colors.surface,
    // Paper tints raised surfaces purple.
    elevation: Object.fromEntries(
      Object.keys(base.colors.elevation).map((level) => [level, colors.surface])
    ),
    ...colors,
  },
});

export const lightTheme = createTheme(MD3LightTheme, {
  primary: '#B3172B',
  onPrimary: '#FFFFFF',
  background: '#F3F3F4',
  surface: '#FFFFFF',
  surfaceVariant: '#E6E6E8',
  onSurface: '#1C1B1F',
  onSurfaceVariant: '#55555B',
  outlineVariant: '#DADADD',
  inversePrimary: '#FFB3B8',
  good: '#17642E',
  goodContainer: '#E1F3E5',
  caution: '#6A4700',
  cautionContainer: '#FFF1D0',
});

export const darkTheme = createTheme(MD3DarkTheme, {
  primary: '#FF9CA4',
  onPrimary: '#46000B',
  background: '#131315',
  surface: '#222225',
  surfaceVariant: '#34343A',
  onSurface: '#F1F0F2',
  onSurfaceVariant: '#BCBCC3',
  outlineVariant: '#3E3E44',
  inversePrimary: '#B3172B',
  good: '#9BE0AC',
  goodContainer: '#17371F',
  caution: '#FBD98E',
  cautionContainer: '#3C2F10',
});

// Each carries white text at 4.5:1 or better.
const CITY_COLORS = [
  '#1565C0',
  '#00796B',
  '#7444A8',
  '#B8430F',
  '#2E7D32',
  '#B01E62',
  '#4453B8',
  '#80603A',
];

/** Worked out from the name alone, so a city has the same colour on every screen. */
export const colorOfCity = (name) => {
  const hash = [...name.toLowerCase()].reduce(
    (sum, char) => (sum * 31 + char.codePointAt(0)) % 9973,
    0
  );
  return CITY_COLORS[hash % CITY_COLORS.length];
};
