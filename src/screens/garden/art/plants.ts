import { dot, group, oval, repeat, shape, stroke } from '@/utils/art';

import { PAINT } from './paints';

// Each grows from the origin.

export function petals(count: number, reach: number, colour: string): string {
  return repeat(count, (index) =>
    group(`rotate(${(360 / count) * index})`, oval(0, -reach * 0.56, reach * 0.36, reach * 0.46, colour)),
  );
}

export function daisy(colour: string): string {
  return (
    stroke('M0 0q-2-9 0-18', PAINT.leafShade, 2) +
    shape('M0-3q-8-1-9-8q8 0 9 8', PAINT.leafShade) +
    group(
      'translate(0 -20)',
      petals(5, 8, colour),
      dot(0, 0, 2.6, colour === PAINT.yellow ? PAINT.wood : PAINT.yellow),
    )
  );
}

export function leaf(colour: string): string {
  return shape('M0 0q10-13 32-2q-14 16-32 2z', colour);
}

export const TUFT = stroke('M-5 0q-1-5-4-8M0 0v-11M5 0q1-5 4-8', PAINT.leafShade, 2.2, 0.55);

export function toadstool(): string {
  return (
    shape('M-5-16h10l2 14q-7 4-14 0z', PAINT.cream) +
    shape('M-17-16q1-18 17-18t17 18q-17 6-34 0z', PAINT.coral) +
    dot(-7, -23, 3, PAINT.cream) +
    dot(4, -27, 2.4, PAINT.cream) +
    dot(9, -20, 2.2, PAINT.cream)
  );
}
