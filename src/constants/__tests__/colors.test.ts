import { COLORS, FAMILIES } from '../colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrast = (dark: string, light: string) => (luminance(light) + 0.05) / (luminance(dark) + 0.05);
const families = Object.values(FAMILIES);

it.each([COLORS.ground, COLORS.card, ...families.map(({ tint }) => tint)])(
  'both inks can be read on %s',
  (ground) => {
    expect(contrast(COLORS.ink, ground)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(COLORS.quietInk, ground)).toBeGreaterThanOrEqual(4.5);
  },
);

it.each([COLORS.gold, ...families.map(({ base }) => base)])('ink can be read on a button of %s', (face) => {
  expect(contrast(COLORS.ink, face)).toBeGreaterThanOrEqual(4.5);
});
