import { join } from 'node:path';

import type { Cue } from './cues';
import { engineOf } from './engines';
import { master, SAMPLE_RATE } from './master';
import type { Models } from './models/bridge';
import type { Studio } from './render';

/** Whisper's usual 30 s window is nearly all padding here, and costs about ten times as much. */
const QUICK_CHECK = { model: 'whisper', window: 5, beams: 1 };

/** The chosen engines and Whisper small, working in the folder `scratch`. */
export function openStudio(models: Models, scratch: string): Studio {
  async function perform(cue: Cue, take: number): Promise<string> {
    const clip = join(scratch, `${cue.name.replace('/', '-')}.m4a`);
    const samples = `${clip}.raw`;
    const effects = await engineOf(cue.language).speak(models, cue, take, samples);
    await master(['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', samples], clip, effects);
    return clip;
  }

  return { perform, hear: (files, language) => models.ask('listener', { files, language, ...QUICK_CHECK }) };
}
