import { type ReactElement, useMemo, useState } from 'react';

import {
  Coverable,
  Drawing,
  type GameProps,
  touches,
  useDirector,
  useInnerBack,
  useLiveState,
  useStage,
  useWarmed,
} from '@/kit';

import { roomArt } from './art/room';
import { DressingRoom } from './components/DressingRoom';
import { OPENING_MS, OutingScene } from './components/OutingScene';
import { layOut } from './layout';
import type { Dolls } from './outfit';
import type { OutingId } from './outings';
import { restoreDolls, toSaved } from './saving';
import { useGuideHats } from './useGuideHats';

const EFFECTS = ['cloth', 'wand', 'tap', 'pickUp', 'twinkle'] as const;

export function Wardrobe({ progress, saveProgress }: GameProps): ReactElement {
  const stage = useStage();
  const director = useDirector();
  const layout = useMemo(() => layOut(stage), [stage]);
  const room = useMemo(() => roomArt(stage, layout), [stage, layout]);
  const [dolls, setDolls, read] = useLiveState(() => restoreDolls(progress));
  const [outing, setOuting] = useState<OutingId>();
  const hats = useGuideHats();

  const save = (next: Dolls): void => {
    setDolls(next);
    saveProgress(toSaved(next));
  };
  const go = (to?: OutingId): void => {
    touches.settle();
    director.stopSpeaking();
    director.effect('open');
    setOuting(to);
  };
  useInnerBack(outing ? () => go() : null);
  useWarmed(EFFECTS);

  return (
    <>
      <Drawing art={room} />
      <Coverable covered={outing !== undefined} ms={OPENING_MS}>
        <DressingRoom
          layout={layout}
          dolls={dolls}
          store={{ read, save }}
          hats={hats}
          dollIsOut={outing !== undefined}
          onGoOut={go}
        />
      </Coverable>
      {outing && (
        <OutingScene
          id={outing}
          doll={dolls.current}
          outfit={dolls.outfits[dolls.current]}
          hats={hats}
          from={layout.mirror}
        />
      )}
    </>
  );
}
