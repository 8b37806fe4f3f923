import { languageOf, type Settings, settings } from '@/kit/stores/settings';

function nameLanguage(state: Settings): void {
  document.documentElement.lang = languageOf(state);
}

/** A screen reader picks its voice by the page's language. */
export function followLanguage(): void {
  nameLanguage(settings.use.getState());
  settings.use.subscribe(nameLanguage);
}
