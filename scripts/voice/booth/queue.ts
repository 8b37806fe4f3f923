import type { Cue } from '../cues';
import type { Library } from '../library';

export type Status = 'waiting' | 'changed' | 'recorded';

/** The first words of a line's id. What teaches speech comes first, and then what a child hears most. */
const ORDER = [/^numbers-word/, /^numbers/, /^letters/, /^(garden|guides|visitor)/, /^wardrobe/, /^/];

const SECONDS_A_LETTER = 0.08;
const SECONDS_BETWEEN_LINES = 3;

export function idOf({ name }: Cue): string {
  return name.slice(name.indexOf('/') + 1);
}

export function inOrderOfWorth(cues: readonly Cue[]): Cue[] {
  const rank = (cue: Cue): number => ORDER.findIndex((pattern) => pattern.test(idOf(cue)));
  return [...cues].sort((a, b) => rank(a) - rank(b));
}

export function statusOf(cue: Cue, library: Pick<Library, 'entryOf'>): Status {
  const entry = library.entryOf(cue.name);
  if (entry?.source !== 'recorded') return 'waiting';
  return entry.words === cue.words ? 'recorded' : 'changed';
}

/** Each line is said once and heard once. */
export function describeWorkLeft(lines: readonly { words: string; status: Status }[]): string {
  const left = lines.filter(({ status }) => status !== 'recorded');
  if (left.length === 0) return 'Every line is recorded';
  const seconds = left.reduce(
    (sum, { words }) => sum + 2 * words.length * SECONDS_A_LETTER + SECONDS_BETWEEN_LINES,
    0,
  );
  const count = (amount: number, unit: string): string => `${amount} ${unit}${amount === 1 ? '' : 's'}`;
  return `${count(left.length, 'line')} left, about ${count(Math.ceil(seconds / 60), 'minute')}`;
}
