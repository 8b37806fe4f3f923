import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import { useStage } from '@/kit/screen/stage';
import { art } from '@/utils/art';
import type { Box, Size } from '@/utils/geometry';

import { NIGHT_GARDEN } from './nightArt';

/** What every screen shows of the drawing. A wider one sees more garden, and a taller one mostly more sky. */
const ALWAYS_SEEN = { wide: 960, upright: 660, above: 400, below: 84 } as const;
const SKY_SHARE = 0.68;

export function NightScene(): ReactElement {
  const stage = useStage();
  const seenWidth = stage.portrait ? ALWAYS_SEEN.upright : ALWAYS_SEEN.wide;
  const seenHeight = ALWAYS_SEEN.above + ALWAYS_SEEN.below;
  const scale = Math.min(stage.width / seenWidth, stage.height / seenHeight);
  const width = stage.width / scale;
  const height = stage.height / scale;
  const above = ALWAYS_SEEN.above + (height - seenHeight) * SKY_SHARE;

  const lyingAt = (x: number, shape: Size): Box => ({
    x: (width / 2 + x - shape.width / 2) * scale,
    y: (above - shape.height) * scale,
    width: shape.width * scale,
    height: shape.height * scale,
  });

  return (
    <>
      <Drawing art={art([-width / 2, -above, width, height], NIGHT_GARDEN)} />
      {/* Still, or she would talk in her sleep. */}
      <Ela box={lyingAt(-66, ELA_SHAPE)} pose="sleep" still />
      <Bobi box={lyingAt(156, BOBI_SHAPE)} pose="sleep" />
    </>
  );
}
