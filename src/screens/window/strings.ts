import { declareStrings } from '@/kit/i18n/strings';

export const useWindowStrings = declareStrings('window', {
  en: { replay: 'Say it again' },
  tr: { replay: 'Bir daha söyle' },
});
