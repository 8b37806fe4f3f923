import type { Language } from '@/constants/languages';
import { pick } from '@/utils/random';

import { clipOf } from './clips';
import type { Utterance } from './director';
import { type Effect, EFFECTS } from './library';

/** A bundled file, an address, or a downloaded file. */
export type SoundSource = number | string | { readonly uri: string };

export function variantOf(effect: Effect): number {
  return pick<number>(EFFECTS[effect], Math.random);
}

export function allVariantsOf(effects: readonly Effect[]): number[] {
  return effects.flatMap((effect) => EFFECTS[effect]);
}

export function sourceOf(utterance: Utterance, language: Language): SoundSource {
  if (typeof utterance === 'string') return variantOf(utterance);
  return 'uri' in utterance ? utterance : clipOf(utterance.id, language);
}
