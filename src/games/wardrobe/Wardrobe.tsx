import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { Drawing, type GameProps, touches, useDirector, useInnerBack, useLiveState, useStage } from '@/kit';

import { roomArt } from './art/room';
import { DressingRoom } from './components/DressingRoom';
import { OutingScene } from './components/OutingScene';
import { layOut } from './layout';
import type { Dolls } from './outfit';
import type { OutingId } from './outings';
import { restoreDolls, toSaved } from './saving';
import { useGuideHats } from './useGuideHats';
import type { Invitation } from './usePrompts';

export function Wardrobe({ progress, saveProgress }: GameProps): ReactElement {
  const stage = useStage();
  const director = useDirector();
  const layout = useMemo(() => layOut(stage), [stage]);
  const room = useMemo(() => roomArt(stage, layout), [stage, layout]);
  const [dolls, setDolls, read] = useLiveState(() => restoreDolls(progress));
  const [outing, setOuting] = useState<OutingId>();
  const [met] = useState(() => new Set<Invitation>());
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
  useEffect(() => director.warm(['cloth', 'wand', 'tap', 'pickUp', 'twinkle']), [director]);

  return (
    <>
      <Drawing art={room} />
      {outing ? (
        <OutingScene
          id={outing}
          doll={dolls.current}
          outfit={dolls.outfits[dolls.current]}
          hats={hats}
          from={layout.mirror}
        />
      ) : (
        <DressingRoom
          layout={layout}
          dolls={dolls}
          store={{ read, save }}
          hats={hats}
          met={met}
          onGoOut={go}
        />
      )}
    </>
  );
}
