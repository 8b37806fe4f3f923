import { bobi, declareLines, ela } from '@/kit/pure';

export const askLines = declareLines('fruit-find', {
  apple: bobi('Can you find the apple?', 'Hadi, elmayı bulalım!'),
  banana: bobi('Where is the banana?', 'Muz nerede, göster bakalım!'),
  pear: bobi('Can you find the pear?', 'Armudu bulabilir misin?'),
  strawberry: bobi('Where is the strawberry?', 'Acaba çilek nerede?'),
  grapes: bobi('Can you find the grapes?', 'Üzüm nerede, göster bakalım!'),
  orange: bobi('Where is the orange?', 'Portakalı bulabilir misin?'),
  watermelon: bobi('Can you find the watermelon?', 'Acaba karpuz nerede?'),
  cherries: bobi('Where are the cherries?', 'Kirazları bulabilir misin?'),
  lemon: bobi('Can you find the lemon?', 'Limon nerede, göster bakalım!'),
  pineapple: bobi('Where is the pineapple?', 'Acaba ananas nerede?'),
});

export const praiseLines = declareLines('fruit-praise', {
  apple: ela('Well done, a crunchy apple!', 'Aferin, kütür kütür bir elma!'),
  banana: ela('Yes, you found the banana!', 'Aferin sana, muzu buldun!'),
  pear: ela('Well done, a juicy pear!', 'Evet, sulu sulu bir armut!'),
  strawberry: ela('Lovely, a sweet strawberry!', 'Harika, mis gibi bir çilek!'),
  grapes: ela('Yes, you found the grapes!', 'Evet, bir salkım üzüm!'),
  orange: ela('Well done, a round orange!', 'Aferin, portakalı buldun!'),
  watermelon: ela('Lovely, a slice of watermelon!', 'Harika, bir dilim karpuz!'),
  cherries: ela('Yes, you found the cherries!', 'Aferin, kirazları buldun!'),
  lemon: ela('Well done, a yellow lemon!', 'Evet, sapsarı bir limon!'),
  pineapple: ela('Well done, a big pineapple!', 'Aferin, kocaman bir ananas!'),
});

export const basketLines = declareLines('fruit-basket', {
  full: bobi('Look, our basket is full!', 'Yaşasın, sepetimiz doldu!'),
});
