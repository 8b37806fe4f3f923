import { dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { DARK, MOUTH, TONGUE } from '../guides/art/features';

export function eye(x: number, y: number, pleased: boolean, size: number = 1): string {
  const drawn = pleased
    ? stroke('M-6 2q6-9 12 0', DARK, 3.2)
    : oval(0, 0, 5.4, 6.6, DARK) + dot(1.5, -2.4, 2.1, '#fff');
  return group(`translate(${x} ${y}) scale(${size})`, drawn);
}

export function cheek(x: number, y: number, size: number = 1): string {
  return oval(x, y, 7 * size, 4.6 * size, '#F9A99A', 0.85);
}

/** Shut while resting, and open when pleased. */
export function smile(x: number, y: number, pleased: boolean, size: number = 1): string {
  const drawn = pleased
    ? softShape('M-7 0q7 2 14 0q-1 9-7 9t-7-9z', MOUTH, 1.6) +
      shape('M-4.4 7q4.4-5 8.8 0q-4.4 4-8.8 0z', TONGUE)
    : stroke('M-6 1q6 6 12 0', DARK, 2.4);
  return group(`translate(${x} ${y}) scale(${size})`, drawn);
}

/** A pale shape with a darker rim, which keeps it clear of snow and of the cream ground. */
export function rimmed(path: string, fill: string, rim: string): string {
  return softShape(path, rim, 4) + shape(path, fill);
}

/** The shapes turned clockwise about a point. */
export function turned(degrees: number, x: number, y: number, ...shapes: string[]): string {
  return group(`rotate(${degrees} ${x} ${y})`, ...shapes);
}

/** Two eyes, rosy cheeks and a smile about this point, 50 wide, for anything that should look friendly. */
export function friendlyFace(x: number, y: number, size: number): string {
  return group(
    `translate(${x} ${y}) scale(${size})`,
    mirrored(eye(12, -4, false, 0.8), cheek(20, 6, 0.7)),
    smile(0, 5, false),
  );
}
