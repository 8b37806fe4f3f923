import { memo, type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { Bobi } from '@/kit/guides/Bobi';
import { Ela } from '@/kit/guides/Ela';
import { EMPTY_BED } from '@/kit/guides/art/elaBed';
import { BOBI_SHAPE, ELA_SHAPE } from '@/kit/guides/poses';
import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { useReduceMotion } from '@/kit/motion/reduceMotion';
import { useStage } from '@/kit/screen/stage';
import { SkiaPainting } from '@/kit/skia';
import { group } from '@/utils/art';
import { footedAt, frameScene } from '@/utils/framing';
import { atOrigin, type Box } from '@/utils/geometry';

import { CLOUD_BED, paintSky, paintSparkles } from './skyArt';
import type { Poses } from './windDown';

const ALWAYS_SEEN: Box = { x: -350, y: -450, width: 700, height: 580 };
const SKY_SHARE = 0.7;
const BED_X = -42;
const SCENERY = CLOUD_BED + group(`translate(${BED_X} 10)`, EMPTY_BED.markup);

const TWINKLES: readonly Move[] = [7000, 9500].map((ms) => ({
  frames: [{ opacity: 1 }, { opacity: 0.3 }, { opacity: 1 }],
  ms,
  loop: true,
}));

export const SleepScene = memo(function SleepScene({
  ela,
  bobi,
  still,
}: Poses & { readonly still: boolean }): ReactElement {
  const stage = useStage();
  const twinkling = !useReduceMotion() && !still;
  const { view, place } = useMemo(() => frameScene(ALWAYS_SEEN, stage, SKY_SHARE), [stage]);
  const sky = useMemo(() => paintSky(view), [view]);
  const sparkles = useMemo(() => TWINKLES.map((_, set) => paintSparkles(view, set + 1)), [view]);
  const screen = atOrigin(stage);

  return (
    <>
      <SkiaPainting painting={sky} box={screen} />
      {sparkles.map((painting, set) => (
        <Moving key={set} move={twinkling ? TWINKLES[set] : undefined}>
          <SkiaPainting painting={painting} box={screen} />
        </Moving>
      ))}
      <Drawing art={{ box: view, markup: SCENERY }} />
      <Bobi box={place(footedAt(206, 10, BOBI_SHAPE))} pose={bobi} still={still} />
      <Ela box={place(footedAt(BED_X, 10, ELA_SHAPE))} pose={ela} outfit="pyjamas" still={still} />
    </>
  );
});
