import type { Daylight, Season } from '@/kit/calendar/calendar';
import {
  type Art,
  art,
  blossoms,
  circlePath,
  CLOUD,
  dots,
  group,
  oval,
  places,
  repeat,
  shape,
  slab,
  star,
  stroke,
} from '@/utils/art';
import { contains, inset, type Point } from '@/utils/geometry';

import { FIXTURES, footOf, type GardenLayout, PLACES, TOYS } from '../layout';
import { PAINT } from './paints';
import { inLight, type Land, landIn, SKIES } from './palettes';
import { leaf } from './plants';
import { BIRD } from './playthings';

type Setting = {
  readonly layout: GardenLayout;
  readonly season: Season;
  readonly daylight: Daylight;
  readonly land: Land;
};

function at({ x, y }: Point, scale: number, ...shapes: string[]): string {
  return group(`translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${scale.toFixed(3)})`, ...shapes);
}

/** The nth of any number of points that cover a unit square evenly, with no rows. */
function scattered(index: number): Point {
  return { x: (index * 0.7549) % 1, y: (index * 0.5698) % 1 };
}

export function drawSky(layout: GardenLayout, daylight: Daylight): Art {
  const { screen, unit, horizon } = layout;
  const { bands, cloud } = SKIES[daylight];
  const stops = bands.map((colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`);
  const inSky = ({ x, y }: Point): Point => ({ x: screen.width * x, y: horizon * y });
  const specks = places(70, (index) =>
    inSky({ ...scattered(index), y: ((index * index * 0.137) % 1) * 0.8 }),
  );
  const bright = (index: number): string => {
    const { x, y } = inSky({ x: (0.07 + index * 0.382) % 1, y: 0.07 + ((index * 0.29) % 0.5) });
    if (contains(layout.sun, { x, y })) return '';
    return star(x, y, (2.4 + (index % 3)) * unit, PAINT.moon);
  };
  // Pale and low, so that no child takes them for the cloud that answers.
  const farClouds = [
    at(inSky({ x: 0.165, y: 0.36 }), unit * 0.62, shape(CLOUD, cloud, 0.55)),
    at(inSky({ x: 0.86, y: 0.55 }), unit * 0.45, shape(CLOUD, cloud, 0.5)),
  ];
  return art(
    [0, 0, screen.width, horizon],
    `<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>`,
    slab(0, 0, screen.width, horizon, 0, 'url(#sky)'),
    ...(daylight === 'night' ? [dots(specks, 0.8 * unit, '#D9D6F5'), repeat(16, bright)] : farClouds),
  );
}

/** Rolling ground from edge to edge, whose top swings by `swell` about `top`. */
function ground({ screen }: GardenLayout, top: number, swell: number, colour: string): string {
  const third = screen.width / 3;
  const crest = `M0 ${top}q${third / 2} ${-swell} ${third} 0t${third} 0t${third} 0`;
  return shape(`${crest}V${screen.height}H0z`, colour);
}

function lanterns(across: number): string {
  const swags = Math.ceil(across / 51);
  const bulbs = places(swags * 2, (index) => ({ x: 22 + (index >> 1) * 51 + (index % 2) * 25, y: -14 }));
  return (
    stroke(`M9-22${'q25.5 14 51 0'.repeat(swags)}`, '#4B4780', 1) +
    shape(bulbs.map(({ x, y }) => circlePath(x, y, 6)).join(''), '#FFE296', 0.3) +
    dots(bulbs, 2.6, '#FFE9A8')
  );
}

function boundary({ layout, season, daylight, land }: Setting): string {
  const { screen, unit, horizon, bird } = layout;
  const across = screen.width / unit;
  const bushes = (shrink: number, drop: number): string =>
    repeat(Math.ceil(across / 31) + 1, (index) =>
      circlePath(index * 31, drop - 14 - ((index * 7) % 11), 17 + ((index * 5) % 7) - shrink),
    );
  const posts = Math.ceil(across / 17);
  const pickets = repeat(posts, (index) => `M${4 + index * 17} 6v-26l5-6l5 6v26z`);
  const snowCaps = repeat(posts, (index) => `M${4.5 + index * 17}-21l4.5-5l4.5 5`);
  const perch = footOf(bird);
  const houseScale = bird.width / 104;
  const floor = perch.y + 57 * houseScale;
  return [
    ground(layout, horizon - 46 * unit, -26 * unit, land.farHill),
    ground(layout, horizon - 34 * unit, 30 * unit, land.nearHill),
    at({ x: 0, y: horizon }, unit, shape(bushes(0, 0), land.hedgeTop), shape(bushes(0.5, 5), land.hedge)),
    slab(perch.x - 2.5 * unit, floor - unit, 5 * unit, horizon - floor, 0, PAINT.woodShade),
    at({ x: perch.x, y: floor }, houseScale, BIRD.house.markup),
    at(
      { x: 0, y: horizon },
      unit,
      slab(0, -16, across, 4, 0, land.fence),
      shape(pickets, land.fence),
      season === 'winter' ? stroke(snowCaps, land.hedgeTop, 3.5) : '',
      daylight === 'night' ? lanterns(across) : '',
    ),
  ].join('');
}

function lawn({ layout, season, daylight, land }: Setting): string {
  const { screen, unit, horizon, meetingPoint } = layout;
  const shade = season === 'winter' ? '#4F7BB0' : PAINT.shadow;
  const toyShadows = TOYS.map((toy) =>
    at(footOf(layout[toy]), layout[toy].width / 64, oval(0, -5, 21, 4, shade, 0.2)),
  );
  const doorsteps = PLACES.map((place) => {
    const door = footOf(layout[place]);
    const lean = Math.sign(meetingPoint.x - door.x);
    return at(
      door,
      unit,
      daylight === 'night' && place !== 'tree' ? oval(0, 3, 62, 15, PAINT.moon, 0.14) : '',
      oval(0, -3, (layout[place].width / unit) * (place === 'tree' ? 0.38 : 0.52), 7, shade, 0.17),
      place === 'tree'
        ? ''
        : oval(lean * 6, 7, 14, 3.6, land.stone) + oval(lean * 27, 14, 11, 3.4, land.stone),
    );
  });
  return [
    ground(layout, horizon + unit, 5 * unit, land.lawn),
    ground(layout, horizon + (screen.height - horizon) * 0.56, -14 * unit, land.foreground),
    ...doorsteps,
    ...toyShadows,
  ].join('');
}

/** What the season strews on the grass, wherever nothing stands. It is small, so that it is not taken for a toy. */
function strewn({ layout, season, daylight, land }: Setting): string {
  const { screen, unit, horizon } = layout;
  const taken = FIXTURES.map((name) => inset(layout[name], -2 * unit));
  const top = horizon + 14 * unit;
  const depth = screen.height - top - 6 * unit;
  const spots = places(Math.round((screen.width * depth) / (1500 * unit * unit)), scattered)
    .map(({ x, y }) => ({ x: screen.width * x, y: top + depth * y }))
    .filter((spot) => !taken.some((box) => contains(box, spot)))
    .map(({ x, y }) => ({ x: Math.round(x / unit), y: Math.round(y / unit) }));
  const share = (part: number): Point[] => spots.filter((_, index) => index % 4 === part);
  const lit = (colour: string): string => inLight(colour, season, daylight);
  const marks = (path: string, where: Point[]): string =>
    where.map(({ x, y }) => `M${x} ${y}${path}`).join('');
  const tufts = stroke(marks('v-7m-3.5 7l-2-5m9 5l2-5', [...share(0), ...share(2)]), land.tuft, 1.6);
  const fallen = (where: Point[], colour: string): string =>
    where.map((spot) => at(spot, 0.36, group(`rotate(${(spot.x % 70) - 35})`, leaf(lit(colour))))).join('');
  const flowers = (where: Point[], petal: string, middle: string): string =>
    blossoms(where, 4, lit(petal), lit(middle));
  const looks: Record<Season, () => string> = {
    spring: () =>
      tufts + flowers(share(1), PAINT.cream, PAINT.yellow) + flowers(share(3), '#F9C3D6', PAINT.cream),
    summer: () =>
      tufts + flowers(share(1), '#FBDD6E', '#F0A54F') + flowers(share(3), PAINT.cream, PAINT.yellow),
    autumn: () => tufts + fallen(share(1), '#E8914A') + fallen(share(3), '#D9694F'),
    winter: () =>
      stroke(marks('q7-5 15-1q4-2 8 1', [...share(0), ...share(3)]), land.tuft, 1.6) +
      dots([...share(1), ...share(2)], 1.6, land.hedgeTop),
  };
  return at({ x: 0, y: 0 }, unit, looks[season]());
}

/** Everything on the ground that never moves, drawn to fit this very screen. */
export function drawLand(layout: GardenLayout, season: Season, daylight: Daylight): Art {
  const setting = { layout, season, daylight, land: landIn(season, daylight) };
  const { width, height } = layout.screen;
  return art([0, 0, width, height], boundary(setting), lawn(setting), strewn(setting));
}
