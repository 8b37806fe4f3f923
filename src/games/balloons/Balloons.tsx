import type { ReactElement } from 'react';

import {
  Companions,
  type Effect,
  layOutGame,
  Meadow,
  useDirector,
  usePose,
  usePrompt,
  useStage,
  useThrottle,
  useWarmed,
} from '@/kit';

import { drawBalloon } from './art';
import { Lane } from './components/Lane';
import { lines, poppedLines } from './lines';
import { type BalloonColour, lanesOn } from './rules';

/** Ela names a colour no more often than this, so that quick popping is not all talk. */
const QUIET_MS = 7000;
const CLAP_MS = 1600;
const SOUNDS: readonly Effect[] = ['pop'];
const ASK = { key: 'pop', say: [lines.ask], wanted: { id: 'balloon', picture: drawBalloon('red') } };

export function Balloons(): ReactElement {
  const stage = useStage();
  const { guides, bubble } = layOutGame(stage);
  const { effect, speak } = useDirector();
  const prompt = usePrompt(ASK);
  const [pose, strike] = usePose<'clap'>();
  const throttlePraise = useThrottle(QUIET_MS);
  useWarmed(SOUNDS);

  const pop = (colour: BalloonColour): void => {
    effect('pop');
    throttlePraise(() => {
      speak(poppedLines[colour]);
      strike('clap', CLAP_MS);
    });
  };

  return (
    <>
      <Meadow family="blue" />
      <Companions box={guides} bubbleBox={bubble} ela={pose} bobi={pose && 'wag'} {...prompt.guides} />
      {/* The last lane is drawn on top, so no balloon hides its paw. */}
      {lanesOn(stage).map((lane, index, all) => (
        <Lane key={index} index={index} lane={lane} hints={index === all.length - 1} onPop={pop} />
      ))}
    </>
  );
}
