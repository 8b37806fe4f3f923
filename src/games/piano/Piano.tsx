import { type ReactElement, useRef } from 'react';

import {
  Companions,
  createDeck,
  Drawing,
  GestureHint,
  Meadow,
  TIMING,
  useDirector,
  useLater,
  usePose,
  usePrompt,
  useStage,
} from '@/kit';

import { drawCase } from './art';
import { Keyboard } from './components/Keyboard';
import { layOutPiano } from './layout';
import { applauseLines, lines } from './lines';

/** The guides never talk over the music: they clap once a tune of this many notes has stopped. */
const NOTES_IN_A_TUNE = 6;
const PAUSE_MS = 2200;

const nextApplause = createDeck(Object.values(applauseLines), Math.random);

export function Piano(): ReactElement {
  const stage = useStage();
  const layout = layOutPiano(stage);
  const { speakNext } = useDirector();
  const prompt = usePrompt({ key: 'play', say: [lines.ask] });
  const [pose, strike] = usePose<'clap'>();
  const pause = useLater();
  const notes = useRef(0);

  const listen = (): void => {
    notes.current += 1;
    if (notes.current < NOTES_IN_A_TUNE) return;
    pause.after(PAUSE_MS, () => {
      notes.current = 0;
      speakNext(nextApplause());
      strike('clap', TIMING.celebration);
    });
  };
  const cabinet = drawCase(layout.body, stage.unit);

  return (
    <>
      <Meadow family="purple" />
      <Drawing art={cabinet} box={{ ...layout.body, height: cabinet.box.height }} />
      <Companions box={layout.guides} ela={pose} bobi={pose && 'wag'} {...prompt.guides} />
      <Keyboard layout={layout} onNote={listen} />
      <GestureHint gesture={{ tap: layout.keys[2] ?? layout.keyboard }} />
    </>
  );
}
