import { declareStrings } from '@/kit/i18n/strings';

export const useBookStrings = declareStrings('book', {
  en: { replay: 'Read this page again' },
  tr: { replay: 'Bu sayfayı yeniden oku' },
});
