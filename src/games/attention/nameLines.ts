import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('attention-game', {
  name: ela("Let's look very carefully!", 'Gözümüzü dört açalım!'),
});
