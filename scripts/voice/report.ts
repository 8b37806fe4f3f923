import { LANGUAGES } from '@/constants/languages';

import type { Cue } from './cues';
import { errorRate, isUnderstood } from './recognition';

export interface Hearing {
  readonly cue: Cue;
  readonly heard: string;
}

function percent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

/** The misheard lines, then the share that was understood in each language. */
export function recognitionReport(hearings: readonly Hearing[]): string[] {
  const misheard = hearings.filter(({ cue, heard }) => !isUnderstood(cue.words, heard, cue.language));
  const lines = misheard.map(({ cue: { name, words, language }, heard }) => {
    return `${name}: "${words}" was heard as "${heard}" (${percent(errorRate(words, heard, language))})`;
  });
  const totals = LANGUAGES.flatMap((language) => {
    const count = (list: readonly Hearing[]): number =>
      list.filter(({ cue }) => cue.language === language).length;
    const all = count(hearings);
    const understood = all - count(misheard);
    return all === 0
      ? []
      : [`${language}: ${understood} of ${all} understood (${percent(understood / all)})`];
  });
  return [...lines.sort(), ...totals];
}
