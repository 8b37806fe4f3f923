import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('body-menu', {
  listen: bobi("Let's listen to Ela!", "Ela'yı dinleyelim!"),
  find: bobi('Ela asks, and you point!', 'Ela sorsun, sen göster!'),
});
