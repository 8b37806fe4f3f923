import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('letters-game', {
  name: ela("Let's meet the letters!", 'Gel, harflerle tanışalım!'),
});
