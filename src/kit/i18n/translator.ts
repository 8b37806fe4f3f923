import { createInstance } from 'i18next';

export const translator = createInstance();
// React shows strings as text, so i18next's own escaping would only mangle apostrophes.
void translator.init({
  initAsync: false,
  resources: {},
  fallbackLng: false,
  interpolation: { escapeValue: false },
});
