import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('letters-menu', {
  listen: bobi("Let's listen to the letters!", 'Harfleri dinleyelim!'),
  find: bobi("Let's look for letters!", 'Harfleri arayıp bulalım!'),
});
