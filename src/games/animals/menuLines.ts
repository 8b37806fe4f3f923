import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('animals-menu', {
  listen: bobi("Let's listen to the animals!", 'Hayvanları dinleyelim!'),
  find: bobi("Let's look for animals!", 'Hayvanları arayıp bulalım!'),
});
