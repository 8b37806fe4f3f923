import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('numbers-game', {
  name: ela("Let's play with numbers!", 'Hadi, sayı sayalım!'),
});
