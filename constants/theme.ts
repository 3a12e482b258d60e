import { palettes } from '@asara/contract/palette';
import type { ServiceType } from '@asara/contract/rules/minyan';
import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 };
export const radius = { tile: 10, control: 14, card: 16, sheet: 24, round: 999 };
export const size = { target: 44, button: 52, tabBar: 58, tile: 36, column: 640 };

export const springs = {
  settle: { damping: 26, stiffness: 260, mass: 1, overshootClamping: true },
  glide: { damping: 22, stiffness: 170, mass: 1 },
  pop: { damping: 11, stiffness: 220, mass: 0.6 },
};

export const fonts = { light: 'Sora_300Light', medium: 'Sora_500Medium' };

export const typeScale = {
  numeral: { fontFamily: fonts.light, fontSize: 52, lineHeight: 60, letterSpacing: -2 },
  hero: { fontFamily: fonts.light, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.medium, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.3 },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 14, lineHeight: 18 },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** From the zenith down. Each then fades into the page. */
type Skies = Record<ServiceType, [string, string]>;

const light = {
  scheme: 'light' as 'light' | 'dark',
  statusBar: 'dark' as 'light' | 'dark',
  colors: {
    ...palettes.light,
    activeTab: palettes.light.blue,
    openSeat: '#141A2624',
    scrim: '#0A132480',
    fieldBorder: '#868B96',
    switchThumb: '#FFFFFF',
  },
  skies: {
    shacharit: ['#B5BCE0', '#F7D8C3'],
    mincha: ['#A9C4E6', '#F0DEB8'],
    maariv: ['#A3A9D6', '#D5D3E8'],
    other: ['#B7CFE6', '#E3E9EA'],
  } as Skies,
  /** Shadows by day, hairlines by night. */
  raised: {
    boxShadow: '0 1px 3px #141A2614',
    borderWidth: 1,
    borderColor: palettes.light.card,
  } as ViewStyle,
};

export type Theme = typeof light;
export type Colour = keyof Theme['colors'];

const dark: Theme = {
  scheme: 'dark',
  statusBar: 'light',
  colors: {
    ...palettes.dark,
    activeTab: palettes.dark.brass,
    openSeat: '#8DBBF230',
    scrim: '#000000A6',
    fieldBorder: '#687793',
    switchThumb: '#FFFFFF',
  },
  skies: {
    shacharit: ['#2B2F62', '#35273F'],
    mincha: ['#183A69', '#262C40'],
    maariv: ['#2C2F6B', '#16214D'],
    other: ['#1D2C58', '#122040'],
  },
  raised: { borderWidth: 1, borderColor: palettes.dark.line },
};

export const themes = { light, dark };
