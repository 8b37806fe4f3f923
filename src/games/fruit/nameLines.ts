import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('fruit-game', {
  name: ela("Let's fill the fruit basket!", 'Gel, meyve toplayalım!'),
});
