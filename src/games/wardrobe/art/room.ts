import {
  type Art,
  art,
  type Box,
  centreOf,
  dot,
  fitInside,
  mirrored,
  softShape,
  type Stage,
  group,
  inset,
  oval,
  repeat,
  shape,
  type Size,
  slab,
  stroke,
} from '@/kit/pure';

import type { Layout } from '../layout';
import { bright } from './scenery';
import { at, CREAM, WHITE, YELLOW } from './shapes';

const WOOD = { base: '#C8935F', deep: '#A9744A', inside: '#FDECCE', shaded: '#E5C391' } as const;

const WALL = '#FDEFEF';

function panel(box: Box, radius: number, fill: string): string {
  return slab(box.x, box.y, box.width, box.height, radius, fill);
}

function wallAndFloor({ width, height }: Size, floorY: number, unit: number): string {
  const stripe = 64 * unit;
  const stripes = Math.ceil(width / stripe);
  const board = (height - floorY) / 3;
  return [
    slab(0, 0, width, floorY, 0, WALL),
    shape(
      repeat(stripes, (index) => `M${index * stripe} 0h${stripe / 2}V${floorY}h${-stripe / 2}Z`),
      '#FBE3E7',
    ),
    stroke(
      repeat(
        stripes * 5,
        (index) =>
          `M${(Math.floor(index / 5) + 0.75) * stripe} ${((index % 5) + 0.4 + (Math.floor(index / 5) % 2) * 0.4) * (floorY / 5.4)}h.1`,
      ),
      '#F6C9D4',
      5 * unit,
    ),
    slab(0, floorY, width, height - floorY, 0, '#F2DDB9'),
    stroke(
      repeat(2, (index) => `M0 ${floorY + (index + 1) * board}H${width}`),
      '#E8CFA4',
      1.5 * unit,
    ),
    slab(0, floorY - 12 * unit, width, 12 * unit, 0, CREAM),
  ].join('');
}

/** A woven mat with a fringe, which narrows away from the eye. */
function rug({ doll }: Layout): string {
  const mat = 'M-88-27H88L104 15H-104Z';
  const fringe = repeat(8, (index) => `M${89 + index * 2.2} ${-25 + index * 5.6}h9`);
  const scale = doll.width / 228;
  return group(
    `translate(${centreOf(doll).x} ${doll.y + doll.height * 0.975}) scale(${scale})`,
    mirrored(stroke(fringe, CREAM, 3)),
    softShape(mat, '#EE8F7E', 4),
    mirrored(shape('M76-29h5L96 17h-6Z', CREAM), shape('M66-29h5L84 17h-6Z', YELLOW.base)),
    oval(0, 2, 58, 8, '#C9604F', 0.35),
  );
}

/** Fills the wall that a tall screen leaves over the cabinet. */
function washingLine({ cabinet, tabs }: Layout, stage: Stage): string {
  const top = stage.rightCorner.y + stage.rightCorner.height * 0.5;
  if (stage.portrait || tabs.clothes.y - top < 56 * stage.unit) return '';
  const sock = (index: number): string =>
    at(
      (index - 2) * 44,
      21 - (index - 2) ** 2 * 2.3,
      stroke('M0 6V26l10 5', bright(index), 14),
      slab(-8, -1, 16, 8, 2, WHITE),
      stroke('M0-6V3', WOOD.base, 3.4),
    );
  const width = stage.rightCorner.x - cabinet.x;
  return group(
    `translate(${cabinet.x + width / 2} ${top}) scale(${width / 290})`,
    stroke('M-130 0Q0 40 130 0', WOOD.base, 2),
    mirrored(dot(130, 0, 4, WOOD.deep)),
    repeat(5, sock),
  );
}

function hollow(cubby: Box, shade: string, fill: string): string {
  const niche = nicheOf(cubby);
  const top = niche.height * 0.05;
  return (
    panel(niche, nicheRadius(cubby), shade) +
    panel({ ...niche, y: niche.y + top, height: niche.height - top }, nicheRadius(cubby), fill)
  );
}

function cabinet({ cabinet: box, cubbies, shelf, wand }: Layout, unit: number): string {
  const foot = (x: number): string =>
    slab(x - 14 * unit, box.y + box.height - 8, 28 * unit, 8 + 7 * Math.sqrt(unit), 5 * unit, WOOD.deep);
  return [
    foot(box.x + 34 * unit),
    foot(box.x + box.width - 34 * unit),
    panel(box, 16 * unit, WOOD.base),
    ...cubbies.map((cubby) => hollow(cubby, '#E8CB9E', WOOD.inside)),
    hollow(shelf, '#B5D9CF', '#DDF1EA'),
    hollow(wand, '#54419F', '#6B56C2'),
  ].join('');
}

/** The hollow that is seen within a cubby's touch area. */
export function nicheOf(cubby: Box): Box {
  return inset(cubby, Math.min(cubby.width, cubby.height) * 0.03);
}

export function nicheRadius(cubby: Box): number {
  return Math.min(cubby.width, cubby.height) * 0.16;
}

/** All that stands still, as one drawing the size of the screen. */
export function roomArt(stage: Stage, layout: Layout): Art {
  return art(
    [0, 0, stage.width, stage.height],
    wallAndFloor(stage, layout.floorY, stage.unit),
    washingLine(layout, stage),
    rug(layout),
    cabinet(layout, stage.unit),
  );
}

/** The open tab stands tall and light, and the others sit lower, behind the cabinet's top. */
export function tabArt({ width, height }: Size, picture: Art, open: boolean): Art {
  const rim = height * 0.07;
  const top = open ? 0 : height * 0.14;
  const face = (margin: number, fill: string): string => {
    const [left, right, y, turn] = [
      rim / 2 + margin,
      width - rim / 2 - margin,
      top + margin,
      rim * 4.5 - margin,
    ];
    return shape(
      `M${left} ${height}V${y + turn}q0 ${-turn} ${turn} ${-turn}H${right - turn}q${turn} 0 ${turn} ${turn}V${height}Z`,
      fill,
    );
  };
  const place = fitInside(
    picture.box,
    inset({ x: 0, y: top + rim / 2, width, height: height - top }, rim * 2.2, rim * 1.5),
  );
  const scale = place.width / picture.box.width;
  return art(
    [0, 0, width, height],
    face(0, open ? WOOD.base : WOOD.deep),
    face(rim, open ? WOOD.inside : WOOD.shaded),
    group(
      `translate(${place.x - picture.box.x * scale} ${place.y - picture.box.y * scale}) scale(${scale})`,
      picture.markup,
    ),
  );
}
