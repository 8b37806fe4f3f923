import { declareStrings } from '../i18n/strings';

export const useGuideStrings = declareStrings('guides', {
  en: { ela: 'Ela', bobi: 'Bobi the dog' },
  tr: { ela: 'Ela', bobi: 'Köpek Bobi' },
});
