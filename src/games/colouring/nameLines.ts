import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('colouring-tile', {
  name: ela("Let's colour a picture!", 'Gel, boyama yapalım!'),
});
