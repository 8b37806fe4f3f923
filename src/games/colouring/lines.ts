import { bobi, declareLines, ela } from '@/kit/pure';

/** These are also the swatches' labels. */
export const colourLines = declareLines('colouring-colour', {
  red: ela('This colour is red.', 'Bu renk kırmızı.'),
  orange: ela('This colour is orange.', 'Bu renk turuncu.'),
  yellow: ela('This colour is yellow.', 'Bu renk sarı.'),
  green: ela('This colour is green.', 'Bu renk yeşil.'),
  'light-blue': ela('This colour is light blue.', 'Bu renk açık mavi.'),
  'dark-blue': ela('This colour is dark blue.', 'Bu renk koyu mavi.'),
  purple: ela('This colour is purple.', 'Bu renk mor.'),
  pink: ela('This colour is pink.', 'Bu renk pembe.'),
  brown: ela('This colour is brown.', 'Bu renk kahverengi.'),
  grey: ela('This colour is grey.', 'Bu renk gri.'),
  black: ela('This colour is black.', 'Bu renk siyah.'),
  white: ela('This colour is white.', 'Bu renk beyaz.'),
});

/** These are also the menu's labels. */
export const pictureLines = declareLines('colouring-picture', {
  house: bobi("Let's colour the little house!", 'Hadi, küçük evi boyayalım!'),
  fish: bobi("Let's colour the big fish!", 'Hadi, kocaman balığı boyayalım!'),
  butterfly: bobi("Let's colour the butterfly!", 'Hadi, kelebeği boyayalım!'),
  boat: bobi("Let's colour the sailing boat!", 'Hadi, yelkenliyi boyayalım!'),
});

export const lines = declareLines('colouring', {
  choose: bobi('Which picture shall we colour?', 'Hangi resmi boyayalım?'),
  lovely: ela('What lovely colours you chose!', 'Ne güzel renkler seçtin!'),
  finished: ela('You coloured the whole picture!', 'Resmin hepsini boyadın!'),
  cleared: ela('The page is clean again.', 'Sayfamız yine tertemiz oldu.'),
});
