import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('body-game', {
  name: ela("Let's learn about our bodies!", 'Gel, vücudumuzu tanıyalım!'),
});
