import { declareStrings } from '@/kit/i18n/strings';

export const useGrownUpStrings = declareStrings('grown-up', {
  en: {
    label: 'For grown-ups',
    hold: 'Grown-ups: hold with one finger for 2 seconds',
    oneFinger: 'Grown-ups: use one finger, and lift the others off the screen',
    limit: 'Grown-ups: play ends after {{minutes}} minutes a day.\nHold this icon to change that.',
  },
  tr: {
    label: 'Yetişkinler için',
    hold: 'Yetişkinler: tek parmakla 2 saniye basılı tutun',
    oneFinger: 'Yetişkinler: tek parmak kullanın, öbürlerini ekrandan kaldırın',
    limit: 'Yetişkinler: günlük oyun süresi {{minutes}} dakika.\nDeğiştirmek için bu simgeye basılı tutun.',
  },
});
