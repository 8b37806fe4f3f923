import type { Language } from '@/constants/languages';
import type { Speaker } from '@/kit/voice/line';

import type { Accent } from './turkish';

export interface Delivery {
  /** Kokoro voices, blended evenly, that give the sound of the voice. */
  readonly timbre: readonly string[];
  /** Kokoro voices, blended evenly, that give its rhythm and melody. */
  readonly melody: readonly string[];
  readonly speed: number;
  /** Slows the finished audio. Asked to speak very slowly, Kokoro adds stray vowels. */
  readonly tempo?: number;
  readonly pitch: number;
  /** Above 1, the speaker sounds smaller. */
  readonly formants: number;
  readonly accent?: Accent;
}

/** Kokoro has no Turkish. Its Italian voices have the nearest vowels, and its Hindi ones the even rhythm. */
export const CAST: Record<Language, Record<Speaker, Delivery>> = {
  tr: {
    ela: {
      timbre: ['if_sara', 'af_sarah', 'hm_omega'],
      melody: ['hm_omega', 'hm_psi'],
      speed: 1.02,
      pitch: 1.85,
      formants: 1.07,
    },
    bobi: {
      timbre: ['im_nicola', 'hm_omega', 'am_michael', 'if_sara'],
      melody: ['hm_omega', 'hm_psi'],
      speed: 1.02,
      pitch: 1.07,
      formants: 1,
    },
  },
  en: {
    ela: { timbre: ['af_heart'], melody: ['af_heart'], speed: 0.9, tempo: 0.84, pitch: 1.3, formants: 1.1 },
    bobi: { timbre: ['am_puck'], melody: ['am_puck'], speed: 0.82, tempo: 0.82, pitch: 1.15, formants: 1 },
  },
};

interface Variation {
  readonly pace: number;
  /** Voices added to the timbre's blend. Each says some sounds more clearly. */
  readonly tint?: readonly string[];
  readonly accent?: Accent;
}

/** Kokoro has no seed, so a misheard line is said again at another pace or with other sounds. */
export const VARIATIONS: Record<Language, readonly Variation[]> = {
  tr: [
    { pace: 1 },
    { pace: 0.94, tint: ['if_sara', 'af_kore'], accent: { ı: 'ɨ', ü: 'yː', ö: 'øː', o: 'ɔ' } },
    { pace: 0.96, tint: ['ff_siwis', 'ff_siwis', 'ff_siwis'], accent: { i: 'i', ı: 'ɨ', c: 'dʒ' } },
    { pace: 1.07, tint: ['if_sara', 'bf_isabella'], accent: { ü: 'yː', u: 'ʊ', ç: 'tʃ', v: 'ʋ', ğ: '' } },
  ],
  en: [{ pace: 1 }, { pace: 0.92 }, { pace: 1.08 }, { pace: 1.16 }],
};

/** How a speaker says a line in the given take, counted from 0. */
export function deliveryOf(language: Language, speaker: Speaker, take: number): Delivery {
  const usual = CAST[language][speaker];
  const { pace, accent, tint = [] } = VARIATIONS[language][take] ?? { pace: 1 };
  return { ...usual, timbre: [...usual.timbre, ...tint], speed: usual.speed * pace, accent };
}
