import { createInstance } from 'i18next';

const translator = createInstance();
// React shows strings as text, so i18next's own escaping would only mangle apostrophes.
void translator.init({ initAsync: false, lng: 'en', resources: {}, interpolation: { escapeValue: false } });

/** Puts each value in place of its `{{name}}`. */
export function fillIn(text: string, values: Record<string, string | number>): string {
  return translator.t('text', { defaultValue: text, replace: values });
}
