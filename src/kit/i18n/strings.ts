import type { Language } from '@/constants/languages';

import { useCurrentLanguage } from '../stores/settings';
import type { Line } from '../voice/line';
import { translator } from './translator';

export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

/** Gives a hook for written strings. Turkish is typed from English, so a missing key fails the type check. */
export function declareStrings<Key extends string>(
  group: string,
  strings: { en: Record<Key, string>; tr: Record<NoInfer<Key>, string> },
): () => Translate<Key> {
  const inLanguage =
    (language: Language): Translate<Key> =>
    (key, values) => {
      // Most strings are plain labels, and a screen asks for each at every render.
      if (!values) return strings[language][key];
      if (!translator.hasResourceBundle(language, group))
        translator.addResourceBundle(language, group, strings[language]);
      return translator.t(key, { lng: language, ns: group, replace: values });
    };
  const translations = { en: inLanguage('en'), tr: inLanguage('tr') };
  return function useStrings() {
    return translations[useCurrentLanguage()];
  };
}

/** What a screen reader calls a control: a written string, or the words of the line that names it. */
export type Label = string | Pick<Line, 'words'>;

export function labelText(label: Label, language: Language): string {
  return typeof label === 'string' ? label : (label.words[language] ?? '');
}
