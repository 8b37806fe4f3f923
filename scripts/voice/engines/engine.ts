import type { Language } from '@/constants/languages';

import type { Cue } from '../cues';
import type { Models } from '../models/bridge';

/** A model that speaks. */
export interface Engine {
  /** How many different takes of a line it can make. */
  readonly takes: Readonly<Record<Language, number>>;
  /** Everything that decides how a cue's first take sounds. A clip is stale once this changes. */
  ingredientsOf(cue: Cue): unknown[];
  load(models: Models): Promise<void>;
  /** Writes raw 32-bit float samples at 24 kHz, and gives the ffmpeg filters that finish them. */
  speak(models: Models, cue: Cue, take: number, file: string): Promise<string[]>;
}
