import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('fruit-game', {
  name: ela("Let's fill the fruit basket!", 'Hadi, meyve toplayalım!'),
});
