import { bobi, declareLines } from '@/kit/pure';

export const lines = declareLines('book-basket', {
  empty: bobi(
    "It's Hedgehog's birthday today. But our basket is empty!",
    'Bugün kirpinin doğum günü. Ama sepetimiz bomboş!',
  ),
  apple: bobi(
    'Ela picks a shiny apple. Into the basket it goes!',
    'Ela daldan bir elma kopardı. Hop, sepete!',
  ),
  pear: bobi('A bird drops a juicy pear. Into the basket it goes!', 'Kuş bize bir armut verdi. Hop, sepete!'),
  strawberry: bobi(
    'I sniff out a sweet strawberry. Into the basket it goes!',
    'Ben de bir çilek buldum. Hop, sepete!',
  ),
  grapes: bobi(
    'Rabbit has a bunch of grapes. Into the basket it goes!',
    'Tavşan bir salkım üzüm getirdi. Hop, sepete!',
  ),
  watermelon: bobi(
    "This watermelon is much too big. Let's roll it along!",
    'Koca karpuz sepete sığmadı. Yuvarlaya yuvarlaya götürelim!',
  ),
  party: bobi(
    'Happy birthday, dear Hedgehog! There is fruit for everyone.',
    'İyi ki doğdun, kirpi! Bu meyveler hepimize yeter.',
  ),
});
