import { alertColors, darkTheme, lightTheme } from '../../../src/constants/theme';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hexColor.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const [darker, lighter] = colors.map(computeLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs({ colors, tones }) {
  return [
    ...[colors.background, colors.surface].flatMap((ground) =>
      [colors.text, colors.textMuted, ...Object.values(tones).map((tone) => tone.foreground)].map(
        (text) => [text, ground],
      ),
    ),
    ...Object.values(tones).flatMap(({ foreground, tint }) =>
      [foreground, colors.text, colors.textMuted].map((text) => [text, tint]),
    ),
    ...[colors.onHero, colors.onHeroMuted, colors.heroAccent].map((text) => [text, colors.hero]),
    ...Object.values(alertColors).map(({ text, background }) => [text, background]),
    [colors.onPrimary, colors.primary],
    [colors.onToast, colors.toast],
  ];
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  it('has a contrast of 4.5 for every text pair', () => {
    expect(listTextPairs(theme).filter((pair) => computeContrast(...pair) < 4.5)).toEqual([]);
  });

  it('has a contrast of 3 for an input border', () => {
    expect(computeContrast(theme.colors.inputBorder, theme.colors.surface)).toBeGreaterThan(3);
  });
});
