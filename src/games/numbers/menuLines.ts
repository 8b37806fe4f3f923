import { bobi, declareLines } from '@/kit/pure';

export const menuLines = declareLines('numbers-menu', {
  recognise: bobi("Let's find the numbers!", 'Sayıları bulalım!'),
  count: bobi("Let's count the fruit!", 'Meyveleri sayalım!'),
  place: bobi("Let's fill the box!", 'Kutuyu dolduralım!'),
  order: bobi("Let's make a number row!", 'Sayıları yan yana koyalım!'),
  match: bobi("Let's find the right plate!", 'Doğru tabağı bulalım!'),
});
