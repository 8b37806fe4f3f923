import { type Art, art, CLOUD, dot, group, oval, repeat, shape, slab, star, stroke } from '@/utils/art';
import { type Box, boxAround, centreOf, distance, distanceToBox, inset, type Point } from '@/utils/geometry';

import type { Daylight } from '../daylight';
import { type GardenLayout, type Place, PLACES, PLAYTHINGS } from '../layout';
import { PAINT } from './paints';
import { daisy, TUFT } from './plants';

const LIGHTS = {
  morning: {
    sky: ['#CBE5F5', '#F8EBDD', '#FDDDB8'],
    cloud: '#FFF6EE',
    farHill: '#E0EBC8',
    nearHill: '#CFE5B6',
    hedge: '#A9D59C',
    fence: '#FFF9EE',
    lawn: '#BEE0A2',
    foreground: '#ABD693',
    path: '#F8E6C0',
  },
  day: {
    sky: ['#AEDDF5', '#D6EEF8', '#F4F6E8'],
    cloud: '#FFFFFF',
    farHill: '#D3EBD0',
    nearHill: '#C3E5B4',
    hedge: '#98D198',
    fence: '#FFFBF2',
    lawn: '#B2DD9F',
    foreground: '#9FD290',
    path: '#F4E4C1',
  },
  evening: {
    sky: ['#8D88CC', '#E3A9C6', '#FBD0A6'],
    cloud: '#F9D5D8',
    farHill: '#BBB4C8',
    nearHill: '#A3BDAA',
    hedge: '#7BAA8E',
    fence: '#F8E6DE',
    lawn: '#9BC499',
    foreground: '#89B88D',
    path: '#E6CFB2',
  },
} as const;

type Light = (typeof LIGHTS)[Daylight];

function at({ x, y }: Point, scale: number, ...shapes: string[]): string {
  return group(`translate(${x} ${y}) scale(${scale})`, ...shapes);
}

function footOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height };
}

function sleepyFace(colour: string): string {
  return (
    stroke('M-12-2q3 4 7 0M5-2q3 4 7 0M-4 7q4 4 8 0', colour, 1.8) +
    dot(-14, 5, 3.4, PAINT.coral, 0.35) +
    dot(14, 5, 3.4, PAINT.coral, 0.35)
  );
}

function sunOrMoon(daylight: Daylight): string {
  if (daylight === 'evening') {
    return (
      dot(0, 0, 36, PAINT.moon, 0.2) +
      dot(0, 0, 25, '#FDF0C4') +
      dot(-9, -14, 4, PAINT.moon) +
      sleepyFace('#B98F3E')
    );
  }
  const ray = (index: number): string => group(`rotate(${index * 30})`, stroke('M0-32v-6', '#FADB7E', 4));
  const glow =
    daylight === 'day' ? repeat(12, ray) : dot(0, 0, 46, '#FDE2A8', 0.4) + dot(0, 0, 35, '#FDD998', 0.6);
  return glow + dot(0, 0, 25, daylight === 'day' ? '#FADB7E' : '#FBCB7A') + sleepyFace('#C48D35');
}

function sky({ screen, sun, unit, horizon }: GardenLayout, daylight: Daylight): string {
  const { sky: bands, cloud } = LIGHTS[daylight];
  const stops = bands.map((colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`);
  const inSky = (x: number, y: number): Point => ({ x: screen.width * x, y: horizon * y });
  const stars = repeat(14, (index) => {
    const { x, y } = inSky(((index * 0.382) % 1) * 0.96 + 0.02, 0.06 + ((index * 0.29) % 0.4));
    return star(x, y, (1.6 + (index % 3)) * unit, '#FFF3CF');
  });
  const sunCentre = centreOf(sun);
  return [
    `<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>`,
    slab(0, 0, screen.width, horizon + 20 * unit, 0, 'url(#sky)'),
    daylight === 'evening' ? stars : '',
    at(
      { ...sunCentre, y: sunCentre.y + (daylight === 'morning' ? 14 * unit : 0) },
      sun.width / 96,
      sunOrMoon(daylight),
    ),
    at(inSky(0.15, 0.42), unit * 0.9, shape(CLOUD, cloud, 0.92)),
    at(inSky(0.475, 0.13), unit * 0.7, shape(CLOUD, cloud, 0.85)),
    at(inSky(0.84, 0.44), unit * 0.62, shape(CLOUD, cloud, 0.85)),
  ].join('');
}

/** Rolling ground from edge to edge, whose top swings by `swell` about `top`. */
function ground({ screen }: GardenLayout, top: number, swell: number, colour: string): string {
  const third = screen.width / 3;
  const crest = `M0 ${top}q${third / 2} ${-swell} ${third} 0t${third} 0t${third} 0`;
  return shape(`${crest}V${screen.height}H0z`, colour);
}

function boundary(layout: GardenLayout, light: Light): string {
  const { screen, unit, horizon, bird } = layout;
  const across = screen.width / unit;
  const bush = (index: number): string =>
    dot(index * 31, -12 - ((index * 7) % 11), 17 + ((index * 5) % 7), light.hedge);
  const pickets = repeat(Math.ceil(across / 17), (index) => `M${4 + index * 17} 6v-26l5-6l5 6v26z`);
  const post = footOf(bird);
  return [
    ground(layout, horizon - 46 * unit, -26 * unit, light.farHill),
    ground(layout, horizon - 34 * unit, 30 * unit, light.nearHill),
    at({ x: 0, y: horizon }, unit, repeat(Math.ceil(across / 31) + 1, bush)),
    slab(post.x - 2.5 * unit, post.y - 6 * unit, 5 * unit, horizon - post.y + 6 * unit, 0, PAINT.woodShade),
    at({ x: 0, y: horizon }, unit, slab(0, -16, across, 4, 0, light.fence), shape(pickets, light.fence)),
  ].join('');
}

function clearingOf({ ela, bobi, unit }: GardenLayout): Box {
  const centre = { x: (ela.x + bobi.x + bobi.width) / 2, y: ela.y + ela.height - 10 * unit };
  return boxAround(centre, (ela.width + bobi.width) * 1.24, 54 * unit);
}

/** A point on the curve from a place's door, at 0, to the clearing, at 1. */
function alongPath(layout: GardenLayout, place: Place, along: number): Point {
  const door = footOf(layout[place]);
  const end = centreOf(clearingOf(layout));
  const drop = end.y - door.y;
  // A long way down, the path makes for the middle at once, so that it passes between the nearer places.
  const early = drop > 2 * Math.abs(end.x - door.x) + 120 * layout.unit;
  return {
    x: door.x + (end.x - door.x) * (early ? 1 - (1 - along) ** 5 : along * (0.32 + 0.68 * along)),
    y: door.y - 8 * layout.unit + (drop - 6 * layout.unit) * (early ? along : along * (1.24 - 0.24 * along)),
  };
}

function pathTo(layout: GardenLayout, place: Place): Point[] {
  return Array.from({ length: 25 }, (_, step) => alongPath(layout, place, step / 24));
}

function lawn(layout: GardenLayout, light: Light): string {
  const { screen, unit, horizon } = layout;
  const clearing = clearingOf(layout);
  const paths = PLACES.map(
    (place) =>
      `M${pathTo(layout, place)
        .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
        .join('L')}`,
  );
  const shadows = PLACES.map((place) => {
    const { x, y } = footOf(layout[place]);
    return oval(
      x,
      y - 4 * unit,
      layout[place].width * (place === 'tree' ? 0.4 : 0.54),
      9 * unit,
      PAINT.shadow,
      0.17,
    );
  });
  return [
    ground(layout, horizon + unit, 5 * unit, light.lawn),
    ground(layout, horizon + (screen.height - horizon) * 0.6, -12 * unit, light.foreground),
    stroke(paths.join(''), light.path, 21 * unit),
    oval(centreOf(clearing).x, centreOf(clearing).y, clearing.width / 2, clearing.height / 2, light.path),
    ...shadows,
  ].join('');
}

/** Grass and daisies, sown evenly wherever nothing stands and no path runs. */
function meadow(layout: GardenLayout): string {
  const { screen, unit, horizon } = layout;
  const things = ([...PLACES, ...PLAYTHINGS, 'ball', 'ela', 'bobi'] as const).map((thing) =>
    inset(layout[thing], 4 * unit),
  );
  const taken = [...things, clearingOf(layout)];
  const trodden = PLACES.flatMap((place) => pathTo(layout, place));
  const colours = [PAINT.cream, PAINT.purple, PAINT.yellow, PAINT.cream, PAINT.coral];
  const top = horizon + 16 * unit;
  const depth = screen.height - top - 10 * unit;
  return repeat(Math.round((screen.width * depth) / (1100 * unit * unit)), (index) => {
    const spot = { x: screen.width * ((index * 0.7549) % 1), y: top + depth * ((index * 0.5698) % 1) };
    if (taken.some((box) => distanceToBox(spot, box) < 9 * unit)) return '';
    if (trodden.some((step) => distance(step, spot) < 20 * unit)) return '';
    const plant = index % 2 === 0 ? TUFT : daisy(colours[index % colours.length] ?? PAINT.cream);
    return at({ x: spot.x, y: spot.y + 8 * unit }, unit * 0.72, plant);
  });
}

/** Everything that never moves, drawn to fit this very screen. */
export function drawBackdrop(layout: GardenLayout, daylight: Daylight): Art {
  const light = LIGHTS[daylight];
  const { width, height } = layout.screen;
  return art(
    [0, 0, width, height],
    sky(layout, daylight),
    boundary(layout, light),
    lawn(layout, light),
    meadow(layout),
  );
}
