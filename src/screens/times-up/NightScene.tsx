import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import { useStage } from '@/kit/screen/stage';
import { footedAt, frameScene } from '@/utils/framing';
import type { Box, Size } from '@/utils/geometry';

import { NIGHT_GARDEN } from './nightArt';

/** What every screen shows of the drawing. A wider one sees more garden, and a taller one mostly more sky. */
const ALWAYS_SEEN = { wide: 960, upright: 720, above: 400, below: 84 } as const;
const SKY_SHARE = 0.68;

export function NightScene(): ReactElement {
  const stage = useStage();
  const seenWidth = stage.portrait ? ALWAYS_SEEN.upright : ALWAYS_SEEN.wide;
  const { above, below } = ALWAYS_SEEN;
  const seen = footedAt(0, below, { width: seenWidth, height: above + below });
  const { view, place } = frameScene(seen, stage, SKY_SHARE);
  const lyingAt = (x: number, shape: Size): Box => place(footedAt(x, 0, shape));

  return (
    <>
      <Drawing art={{ box: view, markup: NIGHT_GARDEN }} />
      {/* Still, or she would talk in her sleep. */}
      <Ela box={lyingAt(-34, ELA_SHAPE)} pose="sleep" still />
      <Bobi box={lyingAt(212, BOBI_SHAPE)} pose="sleep" />
    </>
  );
}
