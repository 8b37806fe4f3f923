import { bobi, declareLines, ela } from '@/kit/pure';

/** These are also the swatches' labels. */
export const colourLines = declareLines('colouring-colour', {
  red: ela('This colour is red.', 'İşte sana kırmızı boya!'),
  orange: ela('This colour is orange.', 'İşte sana turuncu boya!'),
  yellow: ela('This colour is yellow.', 'İşte sana sarı boya!'),
  green: ela('This colour is green.', 'İşte sana yeşil boya!'),
  'light-blue': ela('This colour is light blue.', 'İşte sana açık mavi boya!'),
  'dark-blue': ela('This colour is dark blue.', 'İşte sana koyu mavi boya!'),
  purple: ela('This colour is purple.', 'İşte sana mor boya!'),
  pink: ela('This colour is pink.', 'İşte sana pembe boya!'),
  brown: ela('This colour is brown.', 'İşte sana kahverengi boya!'),
  grey: ela('This paint is grey.', 'İşte sana gri boya!'),
  black: ela('This colour is black.', 'İşte sana siyah boya!'),
  white: ela('This colour is white.', 'İşte sana beyaz boya!'),
});

/** These are also the menu's labels. */
export const pictureLines = declareLines('colouring-picture', {
  house: bobi("Let's colour the little house!", 'Hadi, küçük evi boyayalım!'),
  fish: bobi("Let's colour the big fish!", 'Hadi, bir balık boyayalım!'),
  butterfly: bobi("Let's colour the butterfly!", 'Hadi, kelebeği boyayalım!'),
  boat: bobi("Let's colour the sailing boat!", 'Hadi, yelkenliyi boyayalım!'),
});

export const lines = declareLines('colouring', {
  choose: bobi('Which picture shall we colour?', 'Hangi resmi boyayalım?'),
  lovely: ela('What lovely colours you chose!', 'Ne güzel renkler seçtin!'),
  finished: ela('Your whole picture is full of colour!', 'Bütün resmi boyadın!'),
  cleared: ela('The page is clean again.', 'Sayfamız yine tertemiz oldu.'),
});
