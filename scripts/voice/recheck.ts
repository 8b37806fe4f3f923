import type { Cue } from './cues';
import type { Library } from './library';
import { startModels } from './models/bridge';
import { installJudge } from './models/install';
import type { Hearing } from './recognition';
import type { HeardCue } from './report';

/** A second opinion on every so many clips, by a recogniser that had no part in choosing them. */
export async function recheck(
  cues: Cue[],
  library: Library,
  every: number,
  threads: number,
): Promise<HeardCue[]> {
  const check = { model: installJudge(), window: 30, beams: 5 };
  const shipped = cues.filter(({ name }) => library.has(name)).sort((a, b) => a.name.localeCompare(b.name));
  const waiting = shipped.filter((_, index) => index % every === 0);
  const hearings: HeardCue[] = [];

  async function listen(): Promise<void> {
    const models = startModels();
    try {
      for (let cue = waiting.pop(); cue; cue = waiting.pop()) {
        const request = { files: [library.fileOf(cue.name)], language: cue.language, ...check };
        const [hearing] = await models.ask<[Hearing]>('listener', request);
        hearings.push({ cue, ...hearing });
        console.log(`${cue.name} was taken for ${hearing.takenFor}: ${hearing.heard}`);
      }
    } finally {
      models.close();
    }
  }

  await Promise.all(Array.from({ length: threads }, listen));
  return hearings;
}
