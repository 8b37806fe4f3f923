import type { ReactElement } from 'react';

import { useMove } from '@/kit/motion/useMove';
import { useSounding } from '@/kit/sound/director';
import { useDirector } from '@/kit/sound/useDirector';

import { type GardenLayout, PLAYTHINGS } from '../layout';
import { cueFor } from '../talk';
import { useFetch } from '../useFetch';
import { useGuideTalk } from '../useGuideTalk';
import { Ball, droppedFrom } from './Ball';
import { GardenBobi, GardenEla } from './GardenGuides';
import { Prop } from './Prop';

/** The guides and the things to play with. */
export function GardenPlay({ layout }: { readonly layout: GardenLayout }): ReactElement {
  const talk = useGuideTalk();
  const { effect } = useDirector();
  const [drop, playDrop] = useMove();
  const sayIfQuiet = (occasion: 'throw' | 'fetched'): void => {
    if (!useSounding.getState().talking) talk.perform(cueFor(occasion));
  };
  const [fetch, throwBall] = useFetch(layout, {
    onThrown: () => sayIfQuiet('throw'),
    onFetched(droppedAt) {
      playDrop(droppedFrom(droppedAt, layout));
      effect('bounce');
      sayIfQuiet('fetched');
    },
  });

  return (
    <>
      {PLAYTHINGS.map((name) => (
        <Prop key={name} name={name} box={layout[name]} onPlay={() => talk.remarkOn(name)} />
      ))}
      <GardenBobi layout={layout} talk={talk} fetch={fetch} />
      <GardenEla layout={layout} talk={talk} fetch={fetch} />
      <Ball layout={layout} fetch={fetch} drop={drop} onThrow={throwBall} />
    </>
  );
}
