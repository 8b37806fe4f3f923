import type { ReactElement } from 'react';

import { art, type Art, type Box, COLORS, dot, Drawing, stroke, Tappable } from '@/kit';

import { colourLines } from '../lines';
import { type Colour, COLOURS, PAINTS } from '../palette';

function drawPot(paint: string, chosen: boolean): Art {
  const radius = chosen ? 29 : 27;
  return art(
    [-32, -32, 64, 64],
    chosen ? dot(0, 0, 32, COLORS.ink) : dot(0, 3, radius, COLORS.lip),
    dot(0, 0, radius, COLORS.card),
    dot(0, 0, radius - 3, COLORS.ink, 0.18),
    dot(0, 0, radius - 4, paint),
    stroke('M-15-5q3-8 11-10', COLORS.card, 4, 0.55),
  );
}

type SwatchProps = {
  readonly colour: Colour;
  readonly box: Box;
  readonly chosen: boolean;
  readonly onChoose: () => void;
};

export function Swatch({ colour, box, chosen, onChoose }: SwatchProps): ReactElement {
  const testID = `swatch-${COLOURS.indexOf(colour) + 1}`;
  return (
    <Tappable box={box} label={colourLines[colour]} testID={testID} selected={chosen} onTap={onChoose}>
      <Drawing art={drawPot(PAINTS[colour], chosen)} />
    </Tappable>
  );
}
