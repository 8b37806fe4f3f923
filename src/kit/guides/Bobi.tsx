import type { ReactElement } from 'react';

import { BOBI_POSTURES } from './art/bobiPostures';
import { Guide, type GuideProps } from './Guide';
import { BOBI_SHAPE, type BobiPose } from './poses';
import { type Extras, restingBounds } from './rig';

const BOBI = {
  speaker: 'bobi',
  bounds: restingBounds(BOBI_SHAPE),
  pace: 1.17,
  postures: BOBI_POSTURES,
  resting: BOBI_POSTURES.sit,
  talking: BOBI_POSTURES.wag,
} as const;

type BobiProps = GuideProps & Extras & { readonly pose?: BobiPose };

export function Bobi({ pose, ...rest }: BobiProps): ReactElement {
  return <Guide {...rest} character={BOBI} posture={pose && BOBI_POSTURES[pose]} />;
}
