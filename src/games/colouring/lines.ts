import { bobi, declareLines, ela } from '@/kit/pure';

/** These are also the swatches' labels. */
export const colourLines = declareLines('colouring-colour', {
  red: ela("Here's the red paint!", 'İşte kırmızı boya!'),
  orange: ela("Here's the orange paint!", 'İşte turuncu boya!'),
  yellow: ela("Here's the yellow paint!", 'İşte sarı boya!'),
  green: ela("Here's the green paint!", 'İşte yeşil boya!'),
  'light-blue': ela("Here's the light blue paint!", 'İşte açık mavi boya!'),
  'dark-blue': ela("Here's the dark blue paint!", 'İşte koyu mavi boya!'),
  purple: ela("Here's the purple paint!", 'İşte mor boya!'),
  pink: ela("Here's the pink paint!", 'İşte pembe boya!'),
  brown: ela("Here's the brown paint!", 'İşte kahverengi boya!'),
  grey: ela("Here's the grey paint!", 'İşte gri boya!'),
  black: ela("Here's the black paint!", 'İşte siyah boya!'),
  white: ela("Here's the white paint!", 'İşte beyaz boya!'),
});

/** These are also the menu's labels. */
export const pictureLines = declareLines('colouring-picture', {
  house: bobi("Let's colour the little house!", 'Küçük evi boyayalım!'),
  fish: bobi("Let's colour the big fish!", 'Kocaman balığı boyayalım!'),
  butterfly: bobi("Let's colour the butterfly!", 'Gel, kelebeği boyayalım!'),
  boat: bobi("Let's colour the sailing boat!", 'Gel, yelkenliyi boyayalım!'),
});

export const lines = declareLines('colouring', {
  choose: bobi('Which picture shall we colour?', 'Hangi resmi boyayalım?'),
  lovely: ela('What lovely colours you chose!', 'Ne güzel renkler seçtin!'),
  finished: ela('You coloured the whole picture!', 'Resmin rengârenk oldu!'),
  cleared: ela('The page is clean again.', 'Sayfamız tertemiz oldu.'),
});
