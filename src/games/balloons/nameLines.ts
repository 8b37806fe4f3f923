import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('balloons-tile', {
  name: ela("Let's pop some balloons!", 'Hadi, balon patlatalım!'),
});
