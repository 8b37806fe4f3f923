import { type ReactElement, useMemo } from 'react';

import { Joint, Part, Puppet } from '@/kit/motion/puppet';
import type { Box } from '@/utils/geometry';

import { BOWER } from '../art/bower';
import { HOUSE } from '../art/house';
import { TENT } from '../art/tent';
import { crownArt, TREE_BOUNDS, trunkArt } from '../art/tree';
import { useGarden } from '../useGardenPlay';

type PlaceProps = { readonly box: Box; readonly touched: boolean };

/** Quick enough to be seen within a short tap. */
const ANSWER = { ms: 130, easing: 'ease-out' } as const;

export function PlayTent({ box, touched }: PlaceProps): ReactElement {
  return (
    <Puppet box={box} bounds={TENT.bounds}>
      <Part art={TENT.inside} />
      <Joint
        {...ANSWER}
        pivot={{ x: -72, y: -178 }}
        to={touched ? { rotate: 13, scaleX: 0.7, opacity: 0.9 } : {}}
      >
        <Part art={TENT.leftFlap} />
      </Joint>
      <Joint
        {...ANSWER}
        pivot={{ x: 72, y: -178 }}
        to={touched ? { rotate: -13, scaleX: 0.7, opacity: 0.9 } : {}}
      >
        <Part art={TENT.rightFlap} />
      </Joint>
      <Part art={TENT.canvas} />
    </Puppet>
  );
}

export function StoryTree({ box, touched }: PlaceProps): ReactElement {
  const { season } = useGarden();
  const [trunk, crown] = useMemo(() => [trunkArt(season), crownArt(season)] as const, [season]);
  return (
    <Puppet box={box} bounds={TREE_BOUNDS}>
      <Part art={trunk} />
      <Joint {...ANSWER} pivot={{ x: 0, y: -150 }} to={touched ? { rotate: 4, scale: 1.03 } : {}}>
        <Part art={crown} />
      </Joint>
    </Puppet>
  );
}

export function PictureHouse({ box, touched }: PlaceProps): ReactElement {
  const { season } = useGarden();
  const drawn = touched ? { scaleX: 0.2 } : {};
  return (
    <Puppet box={box} bounds={HOUSE.bounds}>
      <Part art={HOUSE.walls} />
      <Joint {...ANSWER} pivot={{ x: -100, y: 0 }} to={drawn}>
        <Part art={HOUSE.leftCurtain} />
      </Joint>
      <Joint {...ANSWER} pivot={{ x: 100, y: 0 }} to={drawn}>
        <Part art={HOUSE.rightCurtain} />
      </Joint>
      <Part art={HOUSE.frame} />
      {season === 'winter' && <Part art={HOUSE.snow} />}
    </Puppet>
  );
}

export function SleepBower({ box, touched }: PlaceProps): ReactElement {
  return (
    <Puppet box={box} bounds={BOWER.bounds}>
      <Part art={BOWER.pavilion} />
      <Joint {...ANSWER} pivot={{ x: 22, y: -172 }} to={touched ? { rotate: -20 } : {}}>
        <Part art={BOWER.moon} />
      </Joint>
    </Puppet>
  );
}
