/** The app's light theme, which the functions cannot import. A test keeps the two equal. */
export const PALETTE = {
  background: '#F4F0E6',
  surface: '#FFFDF8',
  text: '#161B2E',
  textMuted: '#565C70',
  border: '#E4DDCB',
  inputBorder: '#857F6E',
  primary: '#203C96',
  onHero: '#FFFFFF',
  onHeroMuted: '#D5DCF7',
  heroAccent: '#F6B85A',
};

export const TONES = {
  blue: { foreground: '#203C96', tint: '#E4E8F7' },
  orange: { foreground: '#8F4300', tint: '#FDE8CF' },
};
