import { mirrored, places, type Point, repeat, shape, slab } from '@/kit/pure';

import { type Cloth, printDown } from './prints';

/** Cut into the pieces that move apart, listed from back to front. One sleeve and one leg serve both sides. */
export type Garment = {
  readonly wings?: string;
  readonly hood?: string;
  readonly leg: string;
  readonly body: string;
  readonly hat?: string;
  readonly sleeve: string;
};

export function top(hem: number, flare: number): string {
  return `M-15 165Q0 178 15 165L34 171Q42 175 40 196L${flare} ${hem - 6}Q${flare + 1} ${hem} ${flare - 6} ${hem + 2}Q0 ${hem + 11} ${6 - flare} ${hem + 2}Q${-flare - 1} ${hem} ${-flare} ${hem - 6}L-40 196Q-42 175-34 171Z`;
}

/** Shaded on the side that lies against the body. */
export function sleeve(cloth: Cloth, length: number): string {
  return (
    shape(`M-14 0A14 14 0 0 1 14 0L15 ${length}H-15Z`, cloth.base) +
    printDown(cloth, 8, length - 8, [14, 15]) +
    shape(`M-14 0H2Q-6 20-10 ${length}H-15Z`, cloth.deep, 0.75)
  );
}

export function cuff(fill: string, y: number, depth: number = 9): string {
  return slab(-16, y, 32, depth, depth / 2, fill);
}

/** Places along a hem or a neckline, which is lowest at `y` in the middle and rises to each side. */
export function curve(count: number, step: number, y: number, rise: number): Point[] {
  return places(count, (index) => {
    const aside = index - (count - 1) / 2;
    return { x: aside * step, y: y - aside ** 2 * rise };
  });
}

export function stripes(count: number, top: number, step: number, width: number, fill: string): string {
  return shape(
    repeat(count, (index) => `M${-width / 2} ${top + index * step}h${width}v5h${-width}z`),
    fill,
  );
}

/** Narrow enough at the ankle to go inside any boot. */
export function trouserLeg(fill: string): string {
  return shape('M-21-140H19L15-42H-15L-21-110Z', fill);
}

export function printedLeg(cloth: Cloth): string {
  return trouserLeg(cloth.base) + printDown(cloth, -112, -58, [18, 15.5]);
}

export function roundCollar(fill: string): string {
  return mirrored(shape('M0 173L15 163Q27 168 24 180C20 192 2 190 0 173Z', fill));
}
