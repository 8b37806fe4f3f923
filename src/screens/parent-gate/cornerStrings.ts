import { declareStrings } from '@/kit/i18n/strings';

export const useGrownUpStrings = declareStrings('grown-up', {
  en: {
    label: 'For grown-ups',
    hold: 'Grown-ups: hold with one finger for 2 seconds',
    oneFinger: 'Grown-ups: use one finger, and lift the others off the screen',
    limit: 'Daily limit: {{minutes}} minutes. Hold to change.',
  },
  tr: {
    label: 'Yetişkinler için',
    hold: 'Yetişkinler: tek parmakla 2 saniye basılı tutun',
    oneFinger: 'Yetişkinler: tek parmak kullanın, öbürlerini ekrandan kaldırın',
    limit: 'Günlük sınır {{minutes}} dakika. Ayarlar için basılı tutun.',
  },
});
