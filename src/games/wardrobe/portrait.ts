import type { Art, GameProgress } from '@/kit/pure';

import { sittingDoll } from './art/doll';
import { restoreDolls } from './saving';

/** The doll who was last dressed, sitting, for other screens to show. */
export function dollPortrait(progress: GameProgress): Art {
  const { current, outfits } = restoreDolls(progress);
  return sittingDoll(current, outfits[current]);
}
