import { declareLines, ela } from '@/kit/pure';

export const nameLines = declareLines('car-wash-tile', {
  name: ela("Let's wash the car!", 'Gel, arabayı yıkayalım!'),
});
