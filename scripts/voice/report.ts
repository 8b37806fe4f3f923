import { LANGUAGES } from '@/constants/languages';

import type { Cue } from './cues';
import { errorRate, type Hearing, isUnderstood, lettersOf } from './recognition';

export type HeardCue = Hearing & { readonly cue: Cue };

function percent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

export function describeMisheard(hearings: readonly HeardCue[]): string[] {
  return hearings
    .filter(({ cue, heard }) => !isUnderstood(cue.words, heard, cue.language))
    .map(({ cue: { name, words, language }, heard }) => {
      return `${name}: "${words}" was heard as "${heard}" (${percent(errorRate(words, heard, language))})`;
    })
    .sort();
}

/** A line of figures for each language. */
export function describeTotals(hearings: readonly HeardCue[]): string[] {
  return LANGUAGES.flatMap((language) => {
    const all = hearings.filter(({ cue }) => cue.language === language);
    if (all.length === 0) return [];
    const sum = (value: (hearing: HeardCue) => number | boolean): number =>
      all.reduce((total, hearing) => total + Number(value(hearing)), 0);
    const letters = ({ cue }: HeardCue): number => lettersOf(cue.words, language).length;
    const wrong = sum((hearing) => errorRate(hearing.cue.words, hearing.heard, language) * letters(hearing));
    const figures = [
      `${sum(({ cue, heard }) => isUnderstood(cue.words, heard, language))} of ${all.length} understood`,
      `${percent(wrong / sum(letters))} of letters wrong`,
    ];
    if (all[0]?.takenFor)
      figures.push(`${sum(({ takenFor }) => takenFor === language)} taken for ${language}`);
    return [`${language}: ${figures.join(', ')}`];
  });
}
