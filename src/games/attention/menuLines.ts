import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('attention-menu', {
  odd: bobi("Let's find the different one!", 'Farklı olanı bulalım!'),
  same: bobi("Let's find the same one!", 'Aynısını bulalım!'),
});
