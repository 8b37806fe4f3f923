import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { COLORS } from '@/constants/colors';
import { type Art, art, group, shape, stroke } from '@/utils/art';
import { boxAround } from '@/utils/geometry';

import { useStage } from '../screen/stage';
import type { Stage } from '../screen/stageLayout';
import { Tappable } from '../touch/Tappable';
import { usePagerStrings } from './strings';

const FOLD = [
  shape('M0-100Q-34-84-92-84Q-86-36-102 0H0Z', COLORS.ink, 0.1),
  shape('M0-100L-100 0H0Z', COLORS.lip),
  shape('M0-100Q-30-84-78-88Q-88-88-88-78Q-84-30-100 0Q-42-42 0-100Z', COLORS.card),
  stroke('M-66-73l11 11l-11 11', COLORS.ink, 5.5),
];

/** A turned-up corner of paper, about the screen's own corner. */
function foldArt(step: 1 | -1): Art {
  return art([-104, -104, 208, 208], group(`scale(${step} 1)`, ...FOLD));
}

/** How far a corner reaches along each edge. It grows with a notch, so that its arrow stays clear. */
export function cornerSide({ unit, safe, width }: Stage): number {
  return 88 * Math.sqrt(unit) + (width - safe.width) / 4;
}

type PageCornerProps = { readonly step: 1 | -1; readonly onTap: () => void };

export function PageCorner({ step, onTap }: PageCornerProps): ReactElement {
  const stage = useStage();
  const t = usePagerStrings();
  const name = step === 1 ? 'next' : 'previous';
  const side = cornerSide(stage);
  const y = stage.safe.y + stage.safe.height - side;
  const box = { x: step === 1 ? stage.width - side : 0, y, width: side, height: side };
  const tip = { x: step === 1 ? side : 0, y: stage.height - y };
  return (
    <Tappable onTap={onTap} ignoresSwipes box={box} label={t(name)} testID={`turn-${name}`}>
      {(pressed) => <Drawing art={foldArt(step)} box={boxAround(tip, side * (pressed ? 2.4 : 2))} />}
    </Tappable>
  );
}
