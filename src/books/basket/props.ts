import { dot, type DrawnFruit, oval, repeat, shape, softShape, stroke } from '@/kit/pure';

import { fruitAt, put, shadow, type Spot } from '../cast';
import { CREAM, GREEN, leaf, petals, WOOD } from '../scenery';

const IN_BASKET: Record<DrawnFruit, Spot> = {
  pear: [-6, -68],
  apple: [-50, -68, 1, -8],
  grapes: [48, -54, 1, 12],
  strawberry: [12, -74, 1, 8],
};

/** The basket, with these fruits peeping over its rim. */
export function basketOf(spot: Spot, ...fruits: DrawnFruit[]): string {
  const backToFront = (Object.keys(IN_BASKET) as DrawnFruit[]).filter((fruit) => fruits.includes(fruit));
  return put(
    spot,
    shadow(0, 0, 96),
    stroke('M-80-84C-80-216 80-216 80-84', WOOD.shade, 11),
    oval(0, -86, 92, 16, '#7D5335'),
    ...backToFront.map((fruit) => fruitAt(IN_BASKET[fruit], fruit)),
    softShape('M-88-76Q0-62 88-76L68-6Q0 4-68-6Z', WOOD.light, 8),
    stroke('M-80-48Q0-36 80-48M-74-26Q0-14 74-26M-48-66l8 62M0-64V0M48-66l-8 62', WOOD.base, 4),
    stroke('M-92-82Q0-60 92-82', WOOD.base, 14),
  );
}

/** The Garden's blue bird, facing right. */
export function bird(spot: Spot): string {
  return put(
    spot,
    stroke('M-6-14v14h8M8-14v14h8', '#E08D3C', 4),
    softShape('M-26-34l-30-16l4 22l24 10z', '#56A3CC', 5),
    shape('M-36-36c10-8 24-8 30-16c-6-44 54-44 46 0c6 50-64 58-76 16z', '#7CC0E2'),
    shape('M38-52c6 26-12 42-34 41c-2-20 12-38 34-41z', CREAM),
    shape('M-26-36q18-12 34-2q-6 24-34 2z', '#56A3CC'),
    softShape('M39-69l15 6l-15 5z', '#F4A65A', 3),
    oval(25, -66, 4, 5, '#4A3A30') + dot(26, -68, 1.6, '#FFFFFF') + oval(17, -56, 5, 3.5, '#F9A99A'),
  );
}

export function watermelonSlice(spot: Spot): string {
  return put(
    spot,
    shape('M-66-62a66 62 0 0 0 132 0z', '#3F8F55'),
    shape('M-60-62a60 55 0 0 0 120 0z', '#EAF6D2'),
    shape('M-54-62a54 48 0 0 0 108 0z', '#F4706E'),
    stroke('M-34-50l-2 4M-18-36l-1 4M0-48v4M18-36l1 4M34-50l2 4', '#4A3A30', 4),
  );
}

export function wholeWatermelon(spot: Spot): string {
  const stripes = 'M-120 0Q0-150 120 0M-120 0Q0-52 120 0M-120 0Q0 52 120 0M-120 0Q0 150 120 0';
  return put(
    spot,
    oval(0, 0, 128, 102, '#7CC56F'),
    stroke(stripes, '#3F8F55', 14),
    stroke('M126 0q20-4 20-22', WOOD.shade, 7),
    stroke('M-70-68q24-18 56-22', '#FFFFFF', 7, 0.45),
  );
}

/** Low leaves with white blossom, as strawberries grow. */
export function strawberryPlant(spot: Spot): string {
  const leaves = repeat(7, (index) =>
    leaf([0, 0, 2.3 - (index % 2) * 0.4, -10 - index * 25], GREEN[index % 2]),
  );
  return put(spot, shadow(0, 0, 90), leaves, put([-34, -70], petals(5, 18, CREAM), dot(0, 0, 6, '#F6CB5B')));
}

export function vine(spot: Spot): string {
  const leaves = repeat(13, (index) =>
    put([index * 34 - 204, -300 + (index % 3) * 16, 1, index * 50], petals(5, 42, GREEN[index % 2] ?? '')),
  );
  return put(
    spot,
    shadow(-170, 0, 36) + shadow(170, 0, 36) + stroke('M-170 0V-300M170 0V-300M-210-290H210', WOOD.light, 18),
    stroke('M160 0q40-40 6-80t6-80t-4-80t0-50', GREEN[0], 7),
    leaf([176, -110, 1, -30]) + leaf([166, -190, -1, 30], GREEN[1]) + leaves,
  );
}

/** Hedgehog's home in a tree stump. */
export function burrow(spot: Spot): string {
  return put(
    spot,
    shadow(0, 0, 150),
    softShape('M-130 0Q-96-40-98-200H98Q96-40 130 0Z', WOOD.base, 10),
    stroke('M-72-160v60M76-90v50M-84-60l-6 30', WOOD.shade, 5),
    oval(0, -202, 103, 24, '#EBCB9F') + oval(0, -202, 62, 13, WOOD.light) + oval(0, -202, 40, 7, '#EBCB9F'),
    shape('M-48 4V-70a48 48 0 0 1 96 0V4z', '#F08A7A') +
      dot(28, -50, 6, '#F6CB5B') +
      dot(0, -80, 17, '#FCE7A6'),
  );
}

const FLAGS = ['#F08A7A', '#F6CB5B', '#7CC0E2', '#A996E8', '#F5A3C0'];

export function bunting(): string {
  const sag = (x: number): number => -390 - (x / 700) ** 2 * 130;
  const flags = repeat(19, (index) => {
    const x = index * 72 - 648;
    return put(
      [x, sag(x), 1, -x / 34],
      softShape('M-24 2H24L0 48Z', FLAGS[index % FLAGS.length] ?? CREAM, 4),
    );
  });
  return stroke('M-700-520Q0-260 700-520', CREAM, 4) + flags;
}

export function balloon([x, y]: Spot, colour: string): string {
  return (
    stroke(`M${x} ${y + 40}q-12 50 0 110`, WOOD.shade, 2.5) +
    oval(x, y, 34, 42, colour) +
    oval(x - 12, y - 16, 6, 10, '#FFFFFF', 0.5)
  );
}

export function partyHat(spot: Spot): string {
  return put(
    spot,
    softShape('M-22 0L0-58L22 0Z', '#A996E8', 6),
    stroke('M-13-20l24-6', CREAM, 5),
    dot(0, -62, 9, '#F6CB5B'),
  );
}

export const BLANKET =
  softShape('M-330-34H330L400 84H-400Z', '#F9C9C0', 14) +
  stroke(
    repeat(7, (index) => `M${index * 94 - 282}-30L${index * 112 - 336} 80`) + 'M-340-4H340M-370 48H370',
    CREAM,
    16,
    0.6,
  ) +
  oval(20, 52, 190, 28, '#E6D6BC') +
  oval(20, 47, 190, 28, '#FFFFFF');
