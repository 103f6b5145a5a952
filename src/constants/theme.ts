export type ToneName = 'blue' | 'red' | 'orange' | 'yellow' | 'green' | 'teal' | 'violet' | 'grey';

/** A foreground colour and the tint that it is legible on. */
interface Tone {
  foreground: string;
  tint: string;
}

const lightColors = {
  background: '#F4F0E6',
  surface: '#FFFDF8',
  text: '#161B2E',
  textMuted: '#565C70',
  border: '#E4DDCB',
  inputBorder: '#857F6E',
  primary: '#203C96',
  onPrimary: '#FFFFFF',
  hero: '#203C96',
  onHero: '#FFFFFF',
  onHeroMuted: '#D5DCF7',
  heroAccent: '#F6B85A',
  toast: '#161B2E',
  onToast: '#F1EFE8',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<ToneName, Tone>;
  cardShadow: string;
  floatingShadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    blue: { foreground: '#203C96', tint: '#E4E8F7' },
    red: { foreground: '#B3261E', tint: '#FBE5E1' },
    orange: { foreground: '#8F4300', tint: '#FDE8CF' },
    yellow: { foreground: '#6B5500', tint: '#FBF0BE' },
    green: { foreground: '#1B6B3F', tint: '#DFF1E3' },
    teal: { foreground: '#0B6470', tint: '#DCEFF0' },
    violet: { foreground: '#6139A8', tint: '#ECE4F8' },
    grey: { foreground: '#565C70', tint: '#ECE7DA' },
  },
  cardShadow: '0 2px 8px rgba(22, 27, 46, 0.06)',
  floatingShadow: '0 8px 24px rgba(22, 27, 46, 0.18)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#12141C',
    surface: '#1D202B',
    text: '#F1EFE8',
    textMuted: '#A9AEC0',
    border: '#313545',
    inputBorder: '#7C8299',
    primary: '#A9BBFF',
    onPrimary: '#0E1A47',
    hero: '#233A8C',
    toast: '#313545',
  },
  tones: {
    blue: { foreground: '#A9BBFF', tint: '#252F55' },
    red: { foreground: '#FFB0A6', tint: '#4A2320' },
    orange: { foreground: '#FFC182', tint: '#45301A' },
    yellow: { foreground: '#F0D66B', tint: '#3C3514' },
    green: { foreground: '#8FDAA9', tint: '#1B3A28' },
    teal: { foreground: '#86D5DF', tint: '#16383D' },
    violet: { foreground: '#CDB4FA', tint: '#342752' },
    grey: { foreground: '#A9AEC0', tint: '#2A2E3C' },
  },
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
};

/** Solid alert colours, identical in both themes. */
export const alertColors = {
  red: { background: '#B3261E', text: '#FFFFFF' },
  orange: { background: '#F59A2F', text: '#161B2E' },
  yellow: { background: '#F5CF3D', text: '#161B2E' },
} as const;

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 44, lineHeight: 48 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  tile: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 16 },
  chip: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

/** Text grows with the system's font scale up to this factor. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { control: 14, card: 20, hero: 28, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  control: 52,
  iconSquare: 44,
  touchTarget: 48,
  tabBarHeight: 64,
  tabBarMargin: 14,
} as const;
