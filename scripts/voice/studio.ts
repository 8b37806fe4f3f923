import { join } from 'node:path';

import { deliveryOf } from './cast';
import type { Cue } from './cues';
import { master, SAMPLE_RATE } from './master';
import { startModels } from './models/bridge';
import { readingOf } from './reading';
import type { Studio } from './render';

/** Whisper's usual 30 s window is nearly all padding here, and costs about nine times as much. */
const SHORT_WINDOW_SECONDS = 6;

/** Kokoro and Whisper on one thread, working in the folder `scratch`. */
export function openStudio(scratch: string): Studio {
  const models = startModels();

  async function perform(cue: Cue, take: number): Promise<string> {
    const delivery = deliveryOf(cue.language, cue.speaker, take);
    const clip = join(scratch, `${cue.name.replace('/', '-')}.m4a`);
    const samples = `${clip}.raw`;
    await models.speak(readingOf(cue.words, cue.language, delivery.accent), delivery, samples);
    const source = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', samples];
    const effects = [`asetrate=${Math.round(SAMPLE_RATE * delivery.formants)}`];
    if (delivery.tempo) effects.push(`atempo=${delivery.tempo}`);
    await master(source, clip, effects);
    return clip;
  }

  return {
    perform,
    hear: (files, language) => models.hear(files, language, SHORT_WINDOW_SECONDS),
    close: models.close,
  };
}
