import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('memory-menu', {
  '2x2': bobi("Let's play with four cards!", 'Dört kartla oynayalım!'),
  '2x3': bobi("Let's play with six cards!", 'Altı kartla oynayalım!'),
  '3x4': bobi("Let's play with twelve cards!", 'On iki kartla oynayalım!'),
});
