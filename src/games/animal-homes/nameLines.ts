import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('homes-game', {
  name: ela("Let's find the animals' homes!", 'Hayvanları evlerine götürelim!'),
});
