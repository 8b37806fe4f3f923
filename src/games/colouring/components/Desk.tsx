import { type ReactElement, useState } from 'react';

import {
  Companions,
  GestureHint,
  IconControl,
  TIMING,
  useDirector,
  usePose,
  usePrompt,
  useStage,
  useThrottle,
} from '@/kit';

import { layOutColouring } from '../layout';
import { colourLines, lines, pictureLines } from '../lines';
import { type Colour, COLOURS, PAINTS } from '../palette';
import type { PictureId } from '../pictures';
import { clear, fill, isBlank, type Page, praiseFor, undo } from '../rules';
import { useStrings } from '../strings';
import { Sheet } from './Sheet';
import { Swatch } from './Swatch';

/** A fast scribble sounds no oftener than this. */
const SOUND_MS = 120;

type DeskProps = {
  readonly id: PictureId;
  readonly page: Page;
  /** The page at this very moment: a scribble fills several regions between two renders. */
  readonly pageNow: () => Page;
  readonly onChange: (page: Page) => void;
};

/** One picture and the paints. A finished picture stays, to be looked at or coloured over. */
export function Desk({ id, page, pageNow, onChange }: DeskProps): ReactElement {
  const t = useStrings();
  const layout = layOutColouring(useStage());
  const { effect, speak, speakNext } = useDirector();
  const prompt = usePrompt({ key: id, say: [pictureLines[id]], saidAlready: true });
  const throttleSound = useThrottle(SOUND_MS);
  const [pose, strike] = usePose<'clap'>();
  const [colour, setColour] = useState<Colour>('red');

  const choose = (next: Colour): void => {
    setColour(next);
    speak(colourLines[next]);
  };
  const paint = (region: string, stroke?: number): void => {
    const painted = fill(pageNow(), region, colour, stroke);
    const praise = praiseFor(id, pageNow(), painted);
    onChange(painted);
    if (praise === 'finished') effect('celebrate');
    else throttleSound(() => effect('paint'));
    if (!praise) return;
    speakNext(lines[praise]);
    strike('clap', TIMING.celebration);
  };
  const stepBack = (): void => {
    onChange(undo(pageNow()));
    effect('flip');
  };
  const wipe = (): void => {
    onChange(clear(pageNow()));
    effect('page');
    if (!isBlank(page)) speak(lines.cleared);
  };

  return (
    <>
      <Sheet id={id} page={page} box={layout.sheet} paint={PAINTS[colour]} onFill={paint} />
      {COLOURS.map((name, index) => (
        <Swatch
          key={name}
          colour={name}
          box={layout.swatches[index] ?? layout.sheet}
          chosen={name === colour}
          onChoose={() => choose(name)}
        />
      ))}
      <IconControl box={layout.undo} icon="arrow-undo" label={t('undo')} testID="undo" onTap={stepBack} />
      <IconControl
        box={layout.clear}
        icon="document-outline"
        label={t('clear')}
        testID="clear"
        shortTapOnly
        onTap={wipe}
      />
      <Companions box={layout.guides} ela={pose} bobi={pose && 'wag'} {...prompt.guides} />
      <GestureHint gesture={{ tap: layout.sheet }} />
    </>
  );
}
