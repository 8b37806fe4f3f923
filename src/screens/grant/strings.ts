import { declareStrings } from '@/kit/i18n/strings';

export const useGrantStrings = declareStrings('grant', {
  en: { title: 'More time today?', settings: 'Settings' },
  tr: { title: 'Ek süre verilsin mi?', settings: 'Ayarlar' },
});
