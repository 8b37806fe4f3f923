import { declareStrings } from '@/kit/i18n/strings';

export const useGrownUpStrings = declareStrings('grown-up', {
  en: { label: 'For grown-ups', hint: 'Grown-ups: hold with one finger for 2 seconds' },
  tr: { label: 'Yetişkinler için', hint: 'Yetişkinler: tek parmakla 2 saniye basılı tutun' },
});
