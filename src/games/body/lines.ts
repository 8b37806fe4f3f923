import { declareLines, ela } from '@/kit/pure';

export const tellLines = declareLines('body-name', {
  hair: ela('This is my hair.', 'Bak, bunlar benim saçlarım.'),
  eyes: ela('I see with my eyes.', 'Ben gözlerimle görürüm.'),
  ears: ela('I hear with my ears.', 'Ben kulaklarımla duyarım.'),
  nose: ela('I smell with my nose.', 'Bak, bu benim küçük burnum.'),
  mouth: ela('I use my mouth to eat.', 'Ben ağzımla yemek yerim.'),
  head: ela('This is my head.', 'Bak, burası benim başım.'),
  hands: ela('I clap with my hands.', 'Ben ellerimle alkışlarım.'),
  tummy: ela('This is my tummy.', 'Bak, burası benim karnım.'),
  legs: ela('I run with my legs.', 'Ben bacaklarımla koşarım.'),
  feet: ela('I stand on my feet.', 'Bak, bunlar benim ayaklarım.'),
});

export const askLines = declareLines('body-find', {
  hair: ela('Can you find my hair?', 'Saçlarım nerede, göster bakalım!'),
  eyes: ela('Can you find my eyes?', 'Gözlerim nerede, göster bakalım!'),
  ears: ela('Can you find my ears?', 'Kulaklarım nerede, göster bakalım!'),
  nose: ela('Where is my nose?', 'Burnum nerede, göster bakalım!'),
  mouth: ela('Show me where my mouth is!', 'Ağzım nerede, göster bakalım!'),
  head: ela('Can you find my head?', 'Başım nerede, göster bakalım!'),
  hands: ela('Where are my hands?', 'Ellerim nerede, göster bakalım!'),
  tummy: ela('Can you find my tummy?', 'Karnım nerede, göster bakalım!'),
  legs: ela('Where are my legs?', 'Bacaklarım nerede, göster bakalım!'),
  feet: ela('Can you find my feet?', 'Ayaklarım nerede, göster bakalım!'),
});

export const inviteLines = declareLines('body-invite', {
  touch: ela('Touch the picture and listen!', 'Hadi, resme dokun ve dinle!'),
});
