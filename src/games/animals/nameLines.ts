import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('animals-game', {
  name: ela("Let's meet the animals!", 'Gel, hayvanlarla tanışalım!'),
});
