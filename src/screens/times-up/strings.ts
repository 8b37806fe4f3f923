import { declareStrings } from '@/kit/i18n/strings';

export const useTimesUpStrings = declareStrings('times-up', {
  en: { wake: 'Open the garden' },
  tr: { wake: 'Bahçeyi aç' },
});
