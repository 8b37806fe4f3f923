import { put } from '@/books/cast';
import { bush, CREAM, DAY, GREEN, land, leaf, meadow, sky, WOOD } from '@/books/scenery';
import type { Stage } from '@/kit/screen/stageLayout';
import { type Art, art, dot, oval, repeat, shape, slab, stroke } from '@/utils/art';
import { type Box, centreOf } from '@/utils/geometry';

import type { TreeLayout } from './layout';

const [SHADE, LEAF, LIGHT] = GREEN;
const LOBES = 32;

function foliage(crown: Box, unit: number): string {
  const { x, y } = centreOf(crown);
  const [across, down] = [crown.width / 2 + 6 * unit, crown.height / 2 - 30 * unit];
  // Squarer than an ellipse, so that the outermost covers have leaves behind them.
  const squared = (value: number): number => Math.sign(value) * Math.abs(value) ** 0.7;
  const around = (draw: (x: number, y: number, index: number) => string): string =>
    repeat(LOBES, (index) => {
      const angle = (index / LOBES) * 2 * Math.PI;
      return draw(x + across * squared(Math.cos(angle)), y + down * squared(Math.sin(angle)), index);
    });
  const radius = (index: number): number => (48 + (index % 3) * 5) * unit;
  return (
    around((x, y, index) => dot(x, y, radius(index), SHADE)) +
    around((x, y, index) => dot(x - 3 * unit, y - 8 * unit, radius(index) - 7 * unit, LEAF)) +
    slab(x - across, y - down, 2 * across, 2 * down, Math.min(across, down) * 0.7, LEAF) +
    around((x, y, index) => leaf([x, y - 10 * unit, 0.42 * unit, index * 137], index % 2 ? LIGHT : SHADE))
  );
}

/** The boughs that reach from the trunk out over a cover, and the two cords that it hangs by. */
function boughs(cover: Box, trunkX: number, unit: number): string {
  const y = cover.y - 17 * unit;
  const reaching = (way: 1 | -1, edge: number): string => {
    const reach = ((edge - trunkX) * way) / unit;
    const wood = `M-8 60Q-10-2 44-5Q${reach * 0.7} 2 ${reach} -6v5Q${reach * 0.7} 11 46 8Q10 10 8 60z`;
    return reach > 0
      ? put([trunkX, y, way * unit], shape(wood, WOOD.base), leaf([reach - 2, -3, 0.5, -24], LIGHT))
      : '';
  };
  const cords = [0.26, 0.74].map((along) => `M${cover.x + along * cover.width} ${y + 3 * unit}v${26 * unit}`);
  return (
    reaching(-1, cover.x) + reaching(1, cover.x + cover.width) + stroke(cords.join(''), CREAM, 2.5 * unit)
  );
}

/** The tree, grown to fit this very screen and these covers. */
export function drawTree({ width, height, unit }: Stage, { crown, covers, guides }: TreeLayout): Art {
  const { x } = centreOf(crown);
  const foot = guides.y + guides.height - 22 * unit;
  const top = (covers[0]?.y ?? crown.y) + 24 * unit;
  const [waist, root] = [24 * unit, 58 * unit];
  const knee = foot - 30 * unit;
  const trunk = `M${x - root} ${foot}Q${x - waist} ${knee} ${x - waist} ${guides.y}L${x - 6 * unit} ${top}h${12 * unit}L${x + waist} ${guides.y}Q${x + waist} ${knee} ${x + root} ${foot}Q${x} ${foot + 12 * unit} ${x - root} ${foot}z`;
  return art(
    [0, 0, width, height],
    put(
      [x, foot - 10 * unit, 0.56 * unit],
      sky(DAY),
      land(DAY, 200),
      bush([300, -30, 0.8]),
      meadow(CREAM, '#F5A3C0'),
    ),
    oval(x, foot, 96 * unit, 11 * unit, SHADE, 0.35),
    foliage(crown, unit),
    shape(trunk, WOOD.base),
    oval(x, (guides.y + foot) / 2, 10 * unit, 14 * unit, WOOD.shade),
    ...covers.map((cover) => boughs(cover, x, unit)),
  );
}
