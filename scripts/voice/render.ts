import type { Language } from '@/constants/languages';

import { nextTake, recipeOf, renderingOf } from './audit';
import type { Cue } from './cues';
import type { Library } from './library';
import { badnessOf, type Hearing } from './recognition';

/** Whisper decodes several clips at once for little more than the cost of one. */
const BATCH_SIZE = 8;
/** A take that is wrong beyond this is no more urgent: the recogniser has lost its way. */
const WORST = 0.35;

export interface Studio {
  /** Renders a finished clip and gives its path. */
  perform(cue: Cue, take: number): Promise<string>;
  hear(files: readonly string[], language: Language): Promise<Hearing[]>;
}

interface Job {
  readonly cue: Cue;
  readonly take: number;
}

/** Every line gets a clip before any gets a retake, and the worst are taken again first. */
function nextBatch(cues: readonly Cue[], library: Library, takes: number): Job[] {
  const jobs = cues
    .flatMap((cue) => {
      const take = nextTake(cue, library);
      const best = renderingOf(cue, library);
      return take === undefined || take >= takes
        ? []
        : [{ cue, take, urgency: best ? Math.min(badnessOf(cue, best), WORST) / take : 0 }];
    })
    // Whisper pads a batch to its longest clip, so first takes go by length.
    .sort(
      (a, b) =>
        Math.sign(a.take) - Math.sign(b.take) ||
        b.urgency - a.urgency ||
        a.cue.words.length - b.cue.words.length,
    );
  return jobs.filter(({ cue }) => cue.language === jobs[0]?.cue.language).slice(0, BATCH_SIZE);
}

function keepBetter({ cue, take }: Job, file: string, hearing: Hearing, library: Library): void {
  const { name, words } = cue;
  const { heard, languageOdds } = hearing;
  const best = renderingOf(cue, library);
  const takes = take + 1;
  if (best && badnessOf(cue, best) <= badnessOf(cue, hearing)) {
    library.note(name, { ...best, takes });
  } else {
    library.store(name, file, {
      source: 'rendered',
      words,
      heard,
      languageOdds,
      takes,
      recipe: recipeOf(cue),
    });
  }
}

/** Shares the cues among the studios until all are done or `goOn` says no. Gives back what could not be rendered. */
export async function renderCues(
  cues: readonly Cue[],
  library: Library,
  studios: readonly Studio[],
  goOn: () => boolean,
  takes: number = Infinity,
): Promise<string[]> {
  const free = new Set(cues);
  const errors: string[] = [];

  async function renderBatch(batch: readonly Job[], studio: Studio): Promise<void> {
    batch.forEach(({ cue }) => free.delete(cue));
    const made: { job: Job; file: string }[] = [];
    await Promise.all(
      batch.map((job) =>
        studio.perform(job.cue, job.take).then(
          (file) => made.push({ job, file }),
          (error: Error) => errors.push(`${job.cue.name} could not be rendered. ${error.message}`),
        ),
      ),
    );
    if (!made[0]) return;
    const files = made.map(({ file }) => file);
    const hearings = await studio.hear(files, made[0].job.cue.language);
    made.forEach(({ job, file }, index) => {
      keepBetter(job, file, hearings[index] ?? { heard: '' }, library);
      free.add(job.cue);
    });
  }

  await Promise.all(
    studios.map(async (studio) => {
      let batch: Job[];
      while ((batch = nextBatch([...free], library, takes)).length > 0 && goOn())
        await renderBatch(batch, studio);
    }),
  );
  return errors;
}
