import { declareStrings } from '@/kit/i18n/strings';

export const useVideoStrings = declareStrings('video', {
  en: { play: 'Play', pause: 'Pause' },
  tr: { play: 'Oynat', pause: 'Duraklat' },
});
