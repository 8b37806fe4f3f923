import { CLOUD, dot, group, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { face, put, shadow, type Spot } from './cast';

// Sky and ground run on far past any screen's edge. Each plant grows from its origin.

export type Light = readonly [
  sky: string,
  haze: string,
  far: string,
  near: string,
  lawn: string,
  front: string,
];

export const DAY: Light = ['#AEDDF5', '#F0F7EC', '#D3EBD0', '#C3E5B4', '#B2DD9F', '#9FD290'];
export const MORNING: Light = ['#BFE6F7', '#FFF6DA', '#E0EBC8', '#CFE5B6', '#BEE0A2', '#ABD693'];
export const SUNSET: Light = ['#E9B5CF', '#FDDDB0', '#E9D6A8', '#CFDCA0', '#BBD99A', '#A8CF8E'];

export const CREAM = '#FFF8EC';
export const WOOD = { base: '#B9835A', shade: '#9C6A45', light: '#D6A877' } as const;

export type Foliage = readonly [shade: string, base: string, light: string];
export const GREEN: Foliage = ['#5FAA6D', '#7FC487', '#A5D69C'];

export function cloud(spot: Spot, colour: string = '#FFFFFF'): string {
  return put(spot, shape(CLOUD, colour, 0.9));
}

export function sky([top, haze]: Light, clouds: string = '#FFFFFF'): string {
  return (
    `<defs><linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="-520" x2="0" y2="-110">` +
    `<stop offset="0" stop-color="${top}"/><stop offset="1" stop-color="${haze}"/></linearGradient></defs>` +
    slab(-1500, -2000, 3000, 2000, 0, 'url(#sky)') +
    (
      [
        [-520, -280, 1.5],
        [760, -300, 1.2],
        [-200, -660, 2.2],
        [230, -800, 1.7],
        [-90, -990, 1.4],
      ] as const
    )
      .map((spot) => cloud(spot, clouds))
      .join('')
  );
}

/** Ground from edge to edge, whose top swings by `swell` about `top`. */
export function ridge(top: number, swell: number, shift: number, colour: string): string {
  return shape(`M${shift - 1800} ${top}q300 ${swell} 600 0${'t600 0'.repeat(5)}V1600H-2400z`, colour);
}

/** Hills, lawn and foreground. `shift` slides the hills along, so that no two pages share a skyline. */
export function land([, , far, near, lawn, front]: Light, shift: number = 0): string {
  return (
    ridge(-170, 90, shift, far) +
    ridge(-125, -70, shift + 130, near) +
    ridge(-72, 14, shift, lawn) +
    ridge(56, -26, -shift, front)
  );
}

export function petals(count: number, reach: number, colour: string): string {
  return repeat(count, (index) =>
    group(
      `rotate(${(360 / count) * index})`,
      oval(0, -reach * 0.6, (reach * 1.8) / count, reach * 0.42, colour),
    ),
  );
}

export function leaf(spot: Spot, colour: string = GREEN[0]): string {
  return put(spot, shape('M0 0q14-20 48-4q-20 24-48 4z', colour));
}

export function flower(spot: Spot, colour: string): string {
  const bloom = put([0, -44], petals(5, 17, colour), dot(0, 0, 5.5, colour === CREAM ? '#F6CB5B' : CREAM));
  return put(spot, stroke('M0 0q-4-18 0-40', GREEN[0], 4), leaf([0, -6, -0.45, 30]), bloom);
}

const SOWN = [
  [-590, 50],
  [-440, 92],
  [-270, 112],
  [-70, 100],
  [130, 118],
  [350, 108],
  [480, 76],
  [590, 40],
  [-680, 0],
  [-300, 250],
  [-120, 330],
  [60, 220],
  [280, 290],
  [190, 450],
  [-250, 480],
  [-20, 560],
] as const;

/** Grass, with flowers of these colours among it, clear of where the story stands. */
export function meadow(...colours: string[]): string {
  return SOWN.map(([x, y], index) => {
    const colour = colours[index % colours.length];
    const grass = stroke(`M${x + 34} ${y + 4}l-7-14m16 14v-20m9 20l7-14`, GREEN[0], 4, 0.45);
    return (colour && index % 4 !== 3 ? flower([x, y, 0.9], colour) : '') + grass;
  }).join('');
}

const CROWN = [
  [-112, -262, 66],
  [-64, -334, 74],
  [32, -346, 78],
  [112, -276, 68],
  [0, -266, 76],
] as const;

/** About 350 wide and 420 tall. */
export function tree(spot: Spot, [shade, base, light]: Foliage = GREEN): string {
  return put(
    spot,
    shadow(0, 0, 100),
    softShape('M-44 0Q-22-36-24-140L-70-220H-44L-4-168L42-224H64L24-136Q22-36 46 0Z', WOOD.base, 8),
    shape('M10-136H28Q26-36 50 4H20Q8-50 10-136Z', WOOD.shade, 0.5),
    ...CROWN.map(([x, y, radius]) => dot(x, y, radius, shade)),
    ...CROWN.map(([x, y, radius]) => dot(x - 4, y - 9, radius - 10, base)),
    stroke(
      'M-130-276q11 11 22 0M-70-352q11 11 22 0M40-370q11 11 22 0M-16-270q11 11 22 0M100-290q11 11 22 0',
      light,
      5,
    ),
  );
}

export function bush(spot: Spot, [shade, base]: Foliage = GREEN): string {
  const lumps = 'M-96 0a38 38 0 0 1 18-66a50 50 0 0 1 88-26a44 44 0 0 1 66 30a35 35 0 0 1 18 62z';
  return put(spot, shadow(0, 0, 116), shape(lumps, shade), put([-5, -9, 0.86], shape(lumps, base)));
}

export function sun(spot: Spot): string {
  const rays = repeat(12, (index) => group(`rotate(${index * 30})`, stroke('M0-62v-13', '#FADB7E', 8)));
  return put(spot, rays, dot(0, 0, 48, '#FADB7E'), face(true));
}

export function fence(x: number, y: number, pickets: number): string {
  const boards = repeat(pickets, (index) => `M${x + index * 38} ${y}v-66l11-13l11 13v66z`);
  return slab(x - 10, y - 50, pickets * 38 + 4, 10, 4, '#F6E3C8') + softShape(boards, CREAM, 3);
}
