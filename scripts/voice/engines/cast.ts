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

/** Kokoro has no Turkish. Its French voice has the ü and ö, and a Hindi voice the even, careful rhythm. */
export const CAST: Record<Language, Record<Speaker, Delivery>> = {
  tr: {
    ela: {
      timbre: ['ff_siwis', 'ff_siwis', 'ef_dora', 'ef_dora'],
      melody: ['hm_psi'],
      speed: 0.96,
      pitch: 1.9,
      formants: 1.08,
    },
    bobi: {
      timbre: ['ff_siwis', 'ff_siwis', 'em_alex', 'bm_george'],
      melody: ['hm_psi'],
      speed: 0.9,
      pitch: 1.05,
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
    { pace: 1.05, tint: ['ff_siwis', 'ff_siwis', 'ff_siwis'], accent: { ı: 'ɨ', r: 'r', o: 'ɔ' } },
    { pace: 0.97, tint: ['ff_siwis', 'bf_emma', 'bf_emma'], accent: { ı: 'ɨ', ö: 'øː', c: 'dʒ' } },
    { pace: 1.02, tint: ['ff_siwis', 'zf_xiaoxiao'], accent: { ı: 'ə', ü: 'yː', ğ: '', c: 'dʤ' } },
    { pace: 1.1, tint: ['ff_siwis', 'af_heart', 'jf_alpha'], accent: { e: 'ɛ', o: 'ɔ', ğ: 'ɰ' } },
    { pace: 0.95, tint: ['ff_siwis', 'hm_psi'], accent: { ı: 'ɯː', ö: 'œ', ü: 'yː' } },
  ],
  en: [{ pace: 1 }, { pace: 0.92 }, { pace: 1.08 }, { pace: 1.16 }],
};

/** How a speaker says a line in the given take, counted from 0. */
export function deliveryOf(language: Language, speaker: Speaker, take: number): Delivery {
  const usual = CAST[language][speaker];
  const { pace, accent, tint = [] } = VARIATIONS[language][take] ?? { pace: 1 };
  return { ...usual, timbre: [...usual.timbre, ...tint], speed: usual.speed * pace, accent };
}
