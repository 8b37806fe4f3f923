import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { FAMILIES, type Family } from '@/constants/colors';
import { type Art, art, CLOUD, group, repeat, shape, slab, stroke } from '@/utils/art';

import { useStage } from '../screen/stage';
import type { Stage } from '../screen/stageLayout';

function drawMeadow({ width, height, unit }: Stage, family: Family): Art {
  const lawn = height - 62 * unit;
  const cloud = (x: number, y: number, scale: number): string =>
    group(`translate(${width * x} ${height * y}) scale(${unit * scale})`, shape(CLOUD, '#FFFFFF', 0.8));
  const hill = (top: number, swell: number, colour: string): string =>
    shape(`M0 ${top}q${width / 4} ${-swell} ${width / 2} 0t${width / 2} 0V${height}H0z`, colour);
  const tuft = (index: number): string =>
    group(
      `translate(${width * (0.3 + index * 0.16)} ${height - (index % 2 === 0 ? 10 : 28) * unit}) scale(${unit})`,
      stroke('M-5 0q-1-5-4-8M0 0v-11M5 0q1-5 4-8', '#8FC88B', 2.2),
    );
  return art(
    [0, 0, width, height],
    slab(0, 0, width, height, 0, FAMILIES[family].tint),
    cloud(0.2, 0.16, 0.9),
    cloud(0.93, 0.42, 0.8),
    hill(lawn - 26 * unit, -30 * unit, '#D5EBC4'),
    hill(lawn, 16 * unit, '#B7DEA4'),
    repeat(5, tuft),
  );
}

/** The plain backdrop that games share: a sky in the game's colour, two clouds and a lawn. */
export function Meadow({ family }: { readonly family: Family }): ReactElement {
  const stage = useStage();
  return <Drawing art={useMemo(() => drawMeadow(stage, family), [stage, family])} />;
}
