import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('piano-tile', {
  name: ela("Let's play the piano!", 'Gel, piyano çalalım!'),
});
