import { type Art, art, COLORS, FAMILIES, group, oval, repeat, shape, softShape, stroke } from '@/kit/pure';

import { type BalloonColour, TALLNESS } from './rules';

/** Red and yellow are truer than the app's pastels, since Ela names them. */
export const RUBBER: Readonly<Record<BalloonColour, { readonly base: string; readonly deep: string }>> = {
  red: { base: '#EC5A50', deep: '#D2433A' },
  orange: FAMILIES.orange,
  yellow: { base: '#FAD84E', deep: '#E8BC32' },
  green: FAMILIES.green,
  blue: { base: '#4FA3E6', deep: '#3888CE' },
  purple: FAMILIES.purple,
  pink: FAMILIES.pink,
};

const SKIN = 'M0-50C26-50 43-30 43-5C43 24 18 50 0 52C-18 50-43 24-43-5C-43-30-26-50 0-50z';

export function drawBalloon(colour: BalloonColour): Art {
  const { base, deep } = RUBBER[colour];
  return art(
    [-50, -54, 100, 100 * TALLNESS],
    stroke('M0 58c-9 12 9 18 0 30q-5 8 1 15', '#B9A88F', 2),
    softShape('M0 50l-6 10h12z', deep, 3),
    shape(SKIN, deep),
    group('translate(-3 -4) scale(.92)', shape(SKIN, base)),
    stroke('M-29-14q2-16 16-22', COLORS.card, 7, 0.6),
    oval(-29, -1, 3.2, 3.6, COLORS.card, 0.6),
  );
}

/** The petals that a popped balloon leaves. */
export function drawPetals(colour: BalloonColour): Art {
  const { base, deep } = RUBBER[colour];
  const petal = (index: number): string =>
    group(`rotate(${index * 36})`, index % 2 === 0 ? oval(0, -40, 5, 9, base) : oval(0, -28, 3.5, 5, deep));
  return art([-50, -50, 100, 100], repeat(10, petal));
}
