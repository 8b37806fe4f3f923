import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('attention-game', {
  name: ela("Let's look very carefully!", 'Hadi, dikkatle bakalım!'),
});
