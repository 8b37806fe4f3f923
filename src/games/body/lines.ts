import { declareLines, ela } from '@/kit/pure';

export const tellLines = declareLines('body-name', {
  hair: ela('This is my hair.', 'Bunlar benim saçlarım.'),
  eyes: ela('I see with my eyes.', 'Gözlerimle seni görüyorum.'),
  ears: ela('I hear with my ears.', 'Kulaklarımla sesleri duyarım.'),
  nose: ela('I smell with my nose.', 'Burnumla çiçekleri koklarım.'),
  mouth: ela('I eat with my mouth.', 'Ağzımla yemek yerim.'),
  cheeks: ela('These are my cheeks.', 'Bunlar benim yanaklarım.'),
  head: ela('This is my head.', 'Bu benim başım.'),
  hands: ela('I clap with my hands.', 'Ellerimle alkış yaparım.'),
  arms: ela('I hug with my arms.', 'Kollarımla sımsıkı sarılırım.'),
  tummy: ela('This is my tummy.', 'Bu benim karnım.'),
  legs: ela('I run with my legs.', 'Bacaklarımla hızlı hızlı koşarım.'),
  feet: ela('I stand on my feet.', 'Bunlar benim ayaklarım.'),
});

export const askLines = declareLines('body-find', {
  hair: ela('Can you find my hair?', 'Saçlarım nerede, göster bakalım!'),
  eyes: ela('Can you find my eyes?', 'Hani benim gözlerim?'),
  ears: ela('Can you find my ears?', 'Kulaklarımı gösterir misin?'),
  nose: ela('Where is my nose?', 'Burnum nerede, göster bakalım!'),
  mouth: ela('Where is my mouth?', 'Hani benim ağzım?'),
  cheeks: ela('Can you find my cheeks?', 'Hani benim yanaklarım?'),
  head: ela('Can you find my head?', 'Başımı gösterir misin?'),
  hands: ela('Where are my hands?', 'Hani benim ellerim?'),
  arms: ela('Where are my arms?', 'Kollarım nerede, göster bakalım!'),
  tummy: ela('Can you find my tummy?', 'Karnım nerede, göster bakalım!'),
  legs: ela('Where are my legs?', 'Bacaklarımı gösterir misin?'),
  feet: ela('Can you find my feet?', 'Hani benim ayaklarım?'),
});

export const inviteLines = declareLines('body-invite', {
  touch: ela('Touch the picture and listen!', 'Resme dokun, adını söyleyeyim!'),
});
