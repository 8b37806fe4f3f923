import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_RATE } from '../master';
import { VOICES_DIR } from '../models/install';
import { CAST, type Delivery, deliveryOf, VARIATIONS } from './cast';
import type { Engine } from './engine';
import { readable } from './english';
import { leadInOf, readingOf } from './reading';
import { turkishPhonemes } from './turkish';

const STYLE_LENGTH = 256;
/** A voice file has one style for each length of sentence, up to this many phonemes. */
const MOST_PHONEMES = 510;

function blend(voices: readonly string[], phonemeCount: number): number[] {
  const files = voices.map((voice) => readFileSync(join(VOICES_DIR, `${voice}.bin`)));
  return Array.from({ length: STYLE_LENGTH }, (_, index) => {
    const offset = ((phonemeCount - 1) * STYLE_LENGTH + index) * Float32Array.BYTES_PER_ELEMENT;
    return files.reduce((sum, file) => sum + file.readFloatLE(offset), 0) / files.length;
  });
}

/** The first half of a Kokoro style sets the timbre, and the second half the rhythm and melody. */
function styleOf({ timbre, melody }: Delivery, phonemeCount: number): number[] {
  const half = STYLE_LENGTH / 2;
  return [...blend(timbre, phonemeCount).slice(0, half), ...blend(melody, phonemeCount).slice(half)];
}

export const kokoro: Engine = {
  takes: { tr: VARIATIONS.tr.length, en: VARIATIONS.en.length },
  ingredientsOf({ language, speaker, words }) {
    const reading = language === 'tr' ? turkishPhonemes(words) : readable(words);
    return [words, (leadInOf(words, language) ?? '') + reading, CAST[language][speaker]];
  },
  load: (models) => models.ask('kokoro'),
  async speak(models, { language, speaker, words }, take, file) {
    const delivery = deliveryOf(language, speaker, take);
    const { formants, tempo } = delivery;
    const reading = readingOf(words, language, delivery.accent);
    if (reading.phonemes.length > MOST_PHONEMES)
      throw new Error('The line is too long for one clip: split it.');
    const style = styleOf(delivery, reading.phonemes.length);
    // Raising the formants by resampling also hurries the speech, so the model speaks that much slower.
    const [speed, pitch] = [delivery.speed / formants, delivery.pitch / formants];
    await models.ask('kokoro', { ...reading, style, speed, pitch, file });
    return [`asetrate=${Math.round(SAMPLE_RATE * formants)}`, ...(tempo ? [`atempo=${tempo}`] : [])];
  },
};
