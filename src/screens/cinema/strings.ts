import { declareStrings } from '@/kit/i18n/strings';

export const useCinemaStrings = declareStrings('cinema', {
  en: { curtain: "Bobi's shadow play" },
  tr: { curtain: "Bobi'nin gölge oyunu" },
});
