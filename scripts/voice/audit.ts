import type { Cue } from './cues';
import { digest } from './digest';
import { engineOf } from './engines';
import type { Library, Rendered } from './library';
import { isGoodTake } from './recognition';

const ADVICE = {
  missing: 'has no clip. Run `npm run voice`.',
  stale: 'has changed since its clip was rendered. Run `npm run voice`.',
  orphaned: 'belongs to no line. Run `npm run voice`.',
  outdatedRecording:
    'was recorded with other words. Record it again, or delete the clip to have it rendered.',
  orphanedRecording: 'is a recording that belongs to no line. Restore the line, or move the clip away.',
  unknown: 'was not written by the voice script. Move it out, and take it in with `--recordings`.',
};

type Fault = keyof typeof ADVICE;

/** Changes whenever the first take of a cue would sound different. */
export function recipeOf(cue: Cue): string {
  return digest(JSON.stringify(engineOf(cue.language).ingredientsOf(cue)));
}

function faultOf(name: string, cue: Cue | undefined, library: Library): Fault | undefined {
  if (!library.has(name)) return 'missing';
  const entry = library.entryOf(name);
  if (!entry) return 'unknown';
  if (entry.source === 'recorded') {
    if (!cue) return 'orphanedRecording';
    return entry.words === cue.words ? undefined : 'outdatedRecording';
  }
  if (!cue) return 'orphaned';
  return entry.recipe === recipeOf(cue) ? undefined : 'stale';
}

export function findFaults(cues: readonly Cue[], library: Library): { name: string; fault: Fault }[] {
  const byName = new Map(cues.map((cue) => [cue.name, cue]));
  return [...new Set([...byName.keys(), ...library.names()])].flatMap((name) => {
    const fault = faultOf(name, byName.get(name), library);
    return fault ? [{ name, fault }] : [];
  });
}

export function describeFaults(cues: readonly Cue[], library: Library): string[] {
  return findFaults(cues, library).map(({ name, fault }) => `${name} ${ADVICE[fault]}`);
}

/** The rendered clip of a cue, if it is up to date. */
export function renderingOf(cue: Cue, library: Library): Rendered | undefined {
  const entry = library.entryOf(cue.name);
  return entry?.source === 'rendered' && entry.recipe === recipeOf(cue) ? entry : undefined;
}

/** The take to render next, counted from 0, or nothing when the cue is done or has a person's recording. */
export function nextTake(cue: Cue, library: Library): number | undefined {
  const best = renderingOf(cue, library);
  if (best) {
    const done = best.takes >= engineOf(cue.language).takes[cue.language] || isGoodTake(cue, best);
    return done ? undefined : best.takes;
  }
  const fault = faultOf(cue.name, cue, library);
  return fault === 'missing' || fault === 'stale' ? 0 : undefined;
}
