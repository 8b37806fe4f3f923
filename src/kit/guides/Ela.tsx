import type { ReactElement } from 'react';

import { ELA_POSTURES } from './art/elaPostures';
import { Guide, type GuideProps } from './Guide';
import { ELA_SHAPE, type ElaPose } from './poses';
import { type Extras, restingBounds } from './rig';

const ELA = {
  speaker: 'ela',
  bounds: restingBounds(ELA_SHAPE),
  pace: 1,
  postures: ELA_POSTURES,
  resting: ELA_POSTURES.rest,
  talking: ELA_POSTURES.talk,
} as const;

type ElaProps = GuideProps & Extras & { readonly pose?: ElaPose };

/** Draw her after Bobi, so that her hand lies on his head when she pats him. */
export function Ela({ pose, ...rest }: ElaProps): ReactElement {
  return <Guide {...rest} character={ELA} posture={pose && ELA_POSTURES[pose]} />;
}
