import { darkColors, lightColors } from './colors';

const TEXT_ON_BACKGROUND = [
  ['text', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'accentTint'],
  ['textSecondary', 'warningTint'],
  ['textSecondary', 'border'],
  ['onAccent', 'accent'],
  ['onHeaderSecondary', 'header'],
  ['accentOnInverse', 'inverse'],
  ['surface', 'warning'],
  ...['accent', 'success', 'warning', 'error', 'info'].map(tone => [
    tone,
    `${tone}Tint`,
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_ON_BACKGROUND)(
    '%s on %s has a contrast of 4.5',
    (text, background) => {
      const luminances = [text, background].map(
        name => getLuminance(colors[name]) + 0.05,
      );

      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
