import { ACCENTS, COLOURS, HUE_NAMES, ON_ACCENT } from './palette';
import { TYPE } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(['light', 'dark'])('%s', (scheme) => {
  const { ground, surface, card, well, text, muted } = COLOURS[scheme];

  test.each(HUE_NAMES)('all text with %s keeps 4.5:1', (hue) => {
    const { ink, tint, solid, gradient } = ACCENTS[scheme][hue];
    const pairs = [
      ...[text, muted, ink].flatMap((front) => [ground, surface, card, well, tint].map((back) => [front, back])),
      ...[solid, ...gradient].map((back) => [ON_ACCENT, back]),
    ];
    expect(pairs.filter(([front, back]) => contrast(front, back) < 4.5)).toEqual([]);
  });
});

test('no text is smaller than 12', () => {
  expect(Math.min(...Object.values(TYPE).map(({ fontSize }) => fontSize))).toBe(12);
});
