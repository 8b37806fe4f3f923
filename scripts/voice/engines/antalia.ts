import type { Speaker } from '@/kit/voice/line';

import { spellOut } from '../words';
import type { Engine } from './engine';

/** `hertz` is the median pitch. With `formants` above 1, the speaker sounds smaller. */
const VOICES: Record<Speaker, { speed: number; hertz: number; formants: number }> = {
  ela: { speed: 0.9, hertz: 250, formants: 1.14 },
  bobi: { speed: 0.87, hertz: 135, formants: 0.94 },
};

/** Antalia Mini was trained on Turkish, and speaks nothing else. Each take has a seed of its own. */
export const antalia: Engine = {
  takes: { tr: 4, en: 0 },
  ingredientsOf: ({ words, speaker }) => ['antalia', words, VOICES[speaker]],
  load: (models) =>
    models.ask<void>('antalia').catch((error: Error) => {
      throw new Error(
        'Antalia Mini could not be loaded. If huggingface.co/cloud0day3/antalia-mini is out of reach, ' +
          `set ANTALIA_MINI_MODEL to a folder that holds its files.\n${error.message}`,
      );
    }),
  async speak(models, { words, speaker }, take, file) {
    await models.ask('antalia', { ...VOICES[speaker], words: spellOut(words, 'tr'), seed: take, file });
    return [];
  },
};
