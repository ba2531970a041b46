import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'success', 'warning', 'danger', 'info', 'blue', 'neutral'];
const TEXT_ON_BACKGROUND = [
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Container`],
    [tone, 'surface'],
    [tone, 'background'],
  ]),
  ['textSecondary', 'surface'],
  ['textSecondary', 'background'],
  ['textSecondary', 'highlight'],
  ['onPrimary', 'primary'],
  ['onHeroSecondary', 'heroEnd'],
  ['onCourt', 'courtSideB'],
];

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const [lighter, darker] = [first, second].map(getLuminance).sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('meets WCAG AA for text in the %s scheme', (_name, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
