import { bobi, declareLines } from '@/kit/pure';

export const lines = declareLines('book-basket', {
  empty: bobi(
    "It is Hedgehog's birthday today. But our basket is empty!",
    'Bugün kirpinin doğum günü. Ama sepetimiz bomboş!',
  ),
  apple: bobi(
    'Ela picks a shiny apple. Into the basket it goes!',
    'Ela daldan bir elma kopardı. Hadi, sepete koyalım!',
  ),
  pear: bobi(
    'A bird drops a juicy pear. Into the basket it goes!',
    'Kuş bize bir armut verdi. Hadi, sepete koyalım!',
  ),
  strawberry: bobi(
    'I sniff out a sweet strawberry. Into the basket it goes!',
    'Ben de bir çilek buldum. Hadi, sepete koyalım!',
  ),
  grapes: bobi(
    'Rabbit has a bunch of grapes. Into the basket it goes!',
    'Tavşan bir salkım üzüm getirdi. Hadi, sepete koyalım!',
  ),
  watermelon: bobi(
    "This watermelon is much too big. Let's roll it along!",
    'Bu karpuz sepete sığmadı. Hadi, birlikte yuvarlayalım!',
  ),
  party: bobi(
    'Happy birthday, dear Hedgehog! There is fruit for everyone.',
    'İyi ki doğdun, kirpi! Bu meyveler hepimize yeter.',
  ),
});
