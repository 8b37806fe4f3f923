import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('wardrobe-game', {
  name: ela("Let's dress the doll!", 'Bebeği giydirelim!'),
});
