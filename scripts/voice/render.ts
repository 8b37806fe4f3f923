import type { Language } from '@/constants/languages';

import { nextTake, recipeOf, renderingOf } from './audit';
import type { Cue } from './cues';
import type { Library } from './library';
import { errorRate } from './recognition';

/** Whisper decodes several clips at once for little more than the cost of one. */
const BATCH_SIZE = 6;

export interface Studio {
  /** Renders a finished clip and gives its path. */
  perform(cue: Cue, take: number): Promise<string>;
  hear(files: readonly string[], language: Language): Promise<string[]>;
  close(): void;
}

interface Job {
  readonly cue: Cue;
  readonly take: number;
}

/** Every line gets a clip before any gets a retake. A batch is of one language and of lines alike in length. */
function nextBatch(cues: readonly Cue[], library: Library): Job[] {
  const jobs = cues
    .flatMap((cue) => {
      const take = nextTake(cue, library);
      return take === undefined ? [] : [{ cue, take }];
    })
    .sort((a, b) => a.take - b.take || a.cue.words.length - b.cue.words.length);
  return jobs.filter(({ cue }) => cue.language === jobs[0]?.cue.language).slice(0, BATCH_SIZE);
}

function keepBetter({ cue, take }: Job, file: string, heard: string, library: Library): void {
  const { name, words, language } = cue;
  const best = renderingOf(cue, library);
  const takes = take + 1;
  if (best && errorRate(words, best.heard, language) <= errorRate(words, heard, language)) {
    library.note(name, { ...best, takes });
  } else {
    library.store(name, file, { source: 'rendered', words, heard, takes, recipe: recipeOf(cue) });
  }
}

/** Shares the cues among the studios until all are done or `goOn` says no. Gives back what could not be rendered. */
export async function renderCues(
  cues: readonly Cue[],
  library: Library,
  studios: readonly Studio[],
  goOn: () => boolean,
): Promise<string[]> {
  const free = new Set(cues);
  const errors: string[] = [];

  async function renderBatch(batch: readonly Job[], studio: Studio): Promise<void> {
    batch.forEach(({ cue }) => free.delete(cue));
    const made: { job: Job; file: string }[] = [];
    for (const job of batch) {
      await studio.perform(job.cue, job.take).then(
        (file) => made.push({ job, file }),
        (error: Error) => errors.push(`${job.cue.name} could not be rendered. ${error.message}`),
      );
    }
    if (!made[0]) return;
    const files = made.map(({ file }) => file);
    const transcripts = await studio.hear(files, made[0].job.cue.language);
    made.forEach(({ job, file }, index) => {
      keepBetter(job, file, transcripts[index] ?? '', library);
      free.add(job.cue);
    });
  }

  await Promise.all(
    studios.map(async (studio) => {
      let batch: Job[];
      while ((batch = nextBatch([...free], library)).length > 0 && goOn()) await renderBatch(batch, studio);
    }),
  );
  return errors;
}
