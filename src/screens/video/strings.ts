import { declareStrings } from '@/kit/i18n/strings';

export const useVideoStrings = declareStrings({
  en: { play: 'Play', pause: 'Pause' },
  tr: { play: 'Oynat', pause: 'Duraklat' },
});
