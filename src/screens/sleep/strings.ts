import { declareStrings } from '@/kit/i18n/strings';

export const useSleepStrings = declareStrings('sleep', {
  en: { showBack: 'Show the way back' },
  tr: { showBack: 'Geri düğmesini göster' },
});
