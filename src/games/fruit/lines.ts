import { bobi, declareLines, ela } from '@/kit/pure';

export const askLines = declareLines('fruit-find', {
  apple: bobi('Can you find the apple?', 'Hadi, elmayı bulalım!'),
  banana: bobi('Where is the banana?', 'Hadi, sarı muzu bulalım!'),
  pear: bobi('Can you find the green pear?', 'Hadi, armudu bulalım!'),
  strawberry: bobi('Where is the strawberry?', 'Hadi, çileği bulalım!'),
  grapes: bobi('Can you find the grapes?', 'Üzümler nerede, göster bakalım!'),
  orange: bobi('Where is the orange?', 'Portakal nerede, bulalım mı?'),
  watermelon: bobi('Can you find the watermelon?', 'Hadi, şimdi karpuzu bulalım!'),
  cherries: bobi('Where are the cherries?', 'Hadi, kirazları bulalım!'),
  lemon: bobi('Can you find the lemon?', 'Limon nerede, bulalım mı?'),
  pineapple: bobi('Where is the pineapple?', 'Ananas nerede, bulalım mı?'),
});

export const praiseLines = declareLines('fruit-praise', {
  apple: ela('Well done, a crunchy apple!', 'Aferin, elmayı buldun!'),
  banana: ela('Yes, you found the banana!', 'Aferin sana, muzu buldun!'),
  pear: ela('Well done, a juicy pear!', 'Harika, armudu buldun!'),
  strawberry: ela('Lovely, a sweet strawberry!', 'Aferin, çileği buldun!'),
  grapes: ela('Yes, you found the grapes!', 'Aferin sana, mor üzümleri buldun!'),
  orange: ela('Well done, a round orange!', 'Aferin, portakalı buldun!'),
  watermelon: ela('Lovely, a slice of watermelon!', 'Harika, karpuzu buldun!'),
  cherries: ela('Yes, you found the cherries!', 'Aferin, kirazları buldun!'),
  lemon: ela('Well done, a yellow lemon!', 'Harika, limonu buldun!'),
  pineapple: ela('Well done, a big pineapple!', 'Aferin, ananası buldun!'),
});

export const basketLines = declareLines('fruit-basket', {
  full: bobi('Look, our basket is full!', 'Yaşasın, sepetimiz doldu!'),
});
