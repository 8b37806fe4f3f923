import { type Art, art, CLOUD, dot, group, oval, repeat, shape, slab, stroke } from '@/kit/pure';
import { PAINT } from '@/screens/garden/art/paints';
import { daisy, TUFT } from '@/screens/garden/art/plants';

export const [WIDTH, HEIGHT] = [960, 540];
const HORIZON = 350;

const SKIES = {
  day: ['#AEDDF5', '#F4F6E8'],
  morning: ['#C9EBFA', '#FFF6DA'],
} as const;

export type Weather = {
  readonly sky?: keyof typeof SKIES;
  readonly sunX?: number;
  readonly seconds?: number;
};

/** Stands a drawing's origin at a point. A negative scale turns it to face the other way. */
export function put(x: number, y: number, scale: number, ...shapes: (Art | string)[]): string {
  const markup = shapes.map((each) => (typeof each === 'string' ? each : each.markup));
  return group(`translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})`, ...markup);
}

export function shadow(width: number): string {
  return oval(0, 0, width, width * 0.13, PAINT.shadow, 0.17);
}

function sun(): string {
  const rays = repeat(12, (index) => group(`rotate(${index * 30})`, stroke('M0-32v-6', '#FADB7E', 4)));
  return rays + dot(0, 0, 25, '#FADB7E') + stroke('M-12-2q3 4 7 0M5-2q3 4 7 0M-4 7q4 4 8 0', '#C48D35', 1.8);
}

function hill(top: number, swell: number, colour: string): string {
  return shape(`M0 ${top}q160 ${-swell} 320 0t320 0t320 0V${HEIGHT}H0z`, colour);
}

function plants(): string {
  const colours = [PAINT.cream, PAINT.purple, PAINT.yellow, PAINT.coral];
  const tufts = repeat(16, (index) => put(30 + ((index * 331) % 900), 385 + ((index * 47) % 140), 1.3, TUFT));
  const daisies = [
    [36, 430],
    [78, 506],
    [124, 404],
    [846, 402],
    [884, 518],
    [926, 446],
  ].map(([x = 0, y = 0], index) => put(x, y, 1.7, daisy(colours[index % colours.length] ?? PAINT.cream)));
  return tufts + daisies.join('');
}

/** The lawn, with the given things on it. Clouds drift as the seconds pass. */
export function onTheLawn({ sky = 'day', sunX = 850, seconds = 0 }: Weather, ...things: string[]): Art {
  const [high, low] = SKIES[sky];
  const gradient = `<stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/>`;
  const hedge = repeat(22, (index) =>
    dot(index * 47, HORIZON - 14 - ((index * 7) % 15), 27 + ((index * 5) % 9), '#98D198'),
  );
  const pickets = repeat(36, (index) => `M${6 + index * 27} ${HORIZON + 10}v-42l8-9l8 9v42z`);
  return art(
    [0, 0, WIDTH, HEIGHT],
    `<defs><linearGradient id="sky" x2="0" y2="1">${gradient}</linearGradient></defs>`,
    slab(0, 0, WIDTH, HORIZON, 0, 'url(#sky)'),
    put(sunX, 84, 1.35, sun()),
    put(((sunX + 310) % 900) + seconds * 3, 62, 1.2, shape(CLOUD, '#FFFFFF', 0.9)),
    put(((sunX + 760) % 900) + seconds * 2, 150, 1.6, shape(CLOUD, '#FFFFFF', 0.9)),
    hill(HORIZON - 80, -44, '#D3EBD0'),
    hill(HORIZON - 58, 48, '#C3E5B4'),
    hedge,
    slab(0, HORIZON - 22, WIDTH, 6, 0, '#FFFBF2'),
    shape(pickets, '#FFFBF2'),
    hill(HORIZON + 2, 8, '#B2DD9F'),
    hill(HORIZON + 110, -22, '#A6D696'),
    plants(),
    ...things,
  );
}
