import type { ReactElement } from 'react';

import {
  art,
  atOrigin,
  Drawing,
  FADE_IN,
  footedAt,
  type Move,
  Moving,
  Tappable,
  useDirector,
  useReduceMotion,
} from '@/kit';

import { shadow } from '../art/scenery';
import type { DollId, Outfit } from '../outfit';
import { DOLL_SIZE, type OutingLayout } from '../outings/layout';
import type { OutingPlay } from '../outings/useOutingPlay';
import { type Reaction, REACTIONS } from '../reactions';
import { useStrings } from '../strings';
import { Doll } from './Doll';

const SHADOW = art([-50, -8, 100, 18], shadow(48));

type OutingDollProps = {
  readonly layout: OutingLayout;
  readonly doll: DollId;
  readonly outfit: Outfit;
  readonly play: OutingPlay;
};

export function OutingDoll({ layout, doll, outfit, play }: OutingDollProps): ReactElement {
  const t = useStrings();
  const { effect } = useDirector();
  const calm = useReduceMotion();
  const { spot, walk, act, asleep } = play;
  const home = layout.place(footedAt(layout.doll.x, layout.doll.y, DOLL_SIZE));
  const box = atOrigin(home);
  const reaction: Reaction | undefined = walk?.gait ?? (asleep ? REACTIONS.sleep : act);
  // Under reduce motion the doll is there at once, and fades in.
  const body: Move | undefined = walk && calm ? { ...FADE_IN, ms: walk.ms } : reaction?.moves?.body;

  return (
    <Moving
      box={home}
      unit={layout.scale}
      to={{ x: spot.x - layout.doll.x, y: spot.y - layout.doll.y }}
      ms={walk?.ms ?? 0}
      easing={walk?.gait.name === 'roll' ? 'ease-out' : 'linear'}
    >
      <Tappable box={box} label={t('doll')} testID="doll" onDown={() => effect('tap')} onTap={play.tapDoll}>
        {(pressed) => (
          <>
            <Drawing art={SHADOW} box={{ ...box, y: box.height * 0.93, height: box.height * 0.09 }} />
            <Moving
              unit={layout.scale}
              pivot={{ x: box.width / 2, y: box.height }}
              move={body && { ...body, take: (walk ?? act)?.take }}
              testID={walk && `gait-${walk.gait.name}`}
            >
              <Doll size={box} doll={doll} outfit={outfit} pressed={pressed} reaction={reaction} />
            </Moving>
          </>
        )}
      </Tappable>
    </Moving>
  );
}
