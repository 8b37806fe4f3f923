import { declareStrings } from '../i18n/strings';

export const usePagerStrings = declareStrings('pager', {
  en: { next: 'Next page', previous: 'Previous page' },
  tr: { next: 'Sonraki sayfa', previous: 'Önceki sayfa' },
});
