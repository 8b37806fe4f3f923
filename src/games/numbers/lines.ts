import { bobi, declareLines, ela } from '@/kit/pure';

import type { Amount } from './rules';

export const lines = declareLines('numbers', {
  count: bobi('Touch each one and count!', 'Tek tek dokun, birlikte sayalım!'),
  order: bobi("Let's put the numbers in order!", 'Sayıları sıraya dizelim!'),
  next: bobi('Which number comes next?', 'Sırada hangi sayı var?'),
});

/** The bare words, for counting aloud. */
export const wordLines = declareLines<`${Amount}`>('numbers-word', {
  1: ela('One.', 'Bir.'),
  2: ela('Two.', 'İki.'),
  3: ela('Three.', 'Üç.'),
  4: ela('Four.', 'Dört.'),
  5: ela('Five.', 'Beş.'),
  6: ela('Six.', 'Altı.'),
  7: ela('Seven.', 'Yedi.'),
  8: ela('Eight.', 'Sekiz.'),
  9: ela('Nine.', 'Dokuz.'),
  10: ela('Ten.', 'On.'),
});

/** Recognise. */
export const findLines = declareLines<`${Amount}`>('numbers-find', {
  1: bobi('Where is number one?', 'Bir sayısı nerede?'),
  2: bobi('Where is number two?', 'İki sayısı nerede?'),
  3: bobi('Where is number three?', 'Üç sayısı nerede?'),
  4: bobi('Where is number four?', 'Dört sayısı nerede?'),
  5: bobi('Where is number five?', 'Beş sayısı nerede?'),
  6: bobi('Where is number six?', 'Altı sayısı nerede?'),
  7: bobi('Where is number seven?', 'Yedi sayısı nerede?'),
  8: bobi('Where is number eight?', 'Sekiz sayısı nerede?'),
  9: bobi('Where is number nine?', 'Dokuz sayısı nerede?'),
  10: bobi('Where is number ten?', 'On sayısı nerede?'),
});

/** Place. */
export const placeLines = declareLines<`${Amount}`>('numbers-place', {
  1: bobi('Put one in the box.', 'Kutuya bir tane koyalım.'),
  2: bobi('Put two in the box.', 'Kutuya iki tane koyalım.'),
  3: bobi('Put three in the box.', 'Kutuya üç tane koyalım.'),
  4: bobi('Put four in the box.', 'Kutuya dört tane koyalım.'),
  5: bobi('Put five in the box.', 'Kutuya beş tane koyalım.'),
  6: bobi('Put six in the box.', 'Kutuya altı tane koyalım.'),
  7: bobi('Put seven in the box.', 'Kutuya yedi tane koyalım.'),
  8: bobi('Put eight in the box.', 'Kutuya sekiz tane koyalım.'),
  9: bobi('Put nine in the box.', 'Kutuya dokuz tane koyalım.'),
  10: bobi('Put ten in the box.', 'Kutuya on tane koyalım.'),
});

/** Match. */
export const matchLines = declareLines<`${Amount}`>('numbers-match', {
  1: bobi('Which plate has just one?', 'Hangi tabakta bir tane var?'),
  2: bobi('Which plate has two?', 'Hangi tabakta iki tane var?'),
  3: bobi('Which plate has three?', 'Hangi tabakta üç tane var?'),
  4: bobi('Which plate has four?', 'Hangi tabakta dört tane var?'),
  5: bobi('Which plate has five?', 'Hangi tabakta beş tane var?'),
  6: bobi('Which plate has six?', 'Hangi tabakta altı tane var?'),
  7: bobi('Which plate has seven?', 'Hangi tabakta yedi tane var?'),
  8: bobi('Which plate has eight?', 'Hangi tabakta sekiz tane var?'),
  9: bobi('Which plate has nine?', 'Hangi tabakta dokuz tane var?'),
  10: bobi('Which plate has ten?', 'Hangi tabakta on tane var?'),
});

/** The last number counted is how many there are. */
export const totalLines = declareLines<`${Amount}`>('numbers-total', {
  1: ela('Yes, there is just one!', 'Evet, bir tane var!'),
  2: ela('Yes, there are two of them!', 'Evet, iki tane var!'),
  3: ela('Yes, there are three of them!', 'Evet, üç tane var!'),
  4: ela('Yes, there are four of them!', 'Evet, dört tane var!'),
  5: ela('Yes, there are five of them!', 'Evet, beş tane var!'),
  6: ela('Yes, there are six of them!', 'Evet, altı tane var!'),
  7: ela('Yes, there are seven of them!', 'Evet, yedi tane var!'),
  8: ela('Yes, there are eight of them!', 'Evet, sekiz tane var!'),
  9: ela('Yes, there are nine of them!', 'Evet, dokuz tane var!'),
  10: ela('Yes, there are ten of them!', 'Evet, on tane var!'),
});
