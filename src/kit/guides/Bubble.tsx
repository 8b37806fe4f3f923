import type { ReactElement, ReactNode } from 'react';

import { Drawing } from '@/components/Drawing';
import { Picture, type PictureSource } from '@/components/Picture';
import { COLORS } from '@/constants/colors';
import { art, group, softShape } from '@/utils/art';
import { atOrigin, type Box, boxAround, fitInside } from '@/utils/geometry';

import { APPEAR } from '../motion/moves';
import { Moving } from '../motion/Moving';

/** `draw` is given a box in the bubble's own points. */
export type Wanted = { readonly id: string } & (
  { readonly picture: PictureSource } | { readonly draw: (box: Box) => ReactNode }
);

const OUTLINE = 'M30 4h40q24 0 24 24v30q0 24-24 24h-30l-20 11l3-12q-17-4-17-23v-30q0-24 24-24z';

const BALLOON = art(
  [0, 0, 100, 100],
  group('translate(0 2)', softShape(OUTLINE, COLORS.lip, 7)),
  softShape(OUTLINE, COLORS.card, 4),
);

export function Bubble({ box, wanted }: { readonly box: Box; readonly wanted: Wanted }): ReactElement {
  const square = fitInside(BALLOON.box, box);
  const inside = boxAround({ x: square.width / 2, y: square.height * 0.43 }, square.width * 0.68);
  return (
    <Moving box={square} move={APPEAR} testID={`wanted-${wanted.id}`}>
      <Drawing art={BALLOON} box={atOrigin(square)} />
      {'picture' in wanted ? <Picture source={wanted.picture} box={inside} /> : wanted.draw(inside)}
    </Moving>
  );
}
