import { bobi, declareLines, ela } from '@/kit/pure';

import type { Amount } from './rules';

export const lines = declareLines('numbers', {
  count: bobi('Touch each one and count!', 'Hepsine tek tek dokunup sayalım!'),
  order: bobi("Let's put the numbers in order!", 'Hadi, sayıları sırayla dizelim!'),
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
  1: bobi('Where is number one?', 'Göster bakalım, bir nerede?'),
  2: bobi('Where is number two?', 'Göster bakalım, iki nerede?'),
  3: bobi('Where is number three?', 'Göster bakalım, üç nerede?'),
  4: bobi('Where is number four?', 'Göster bakalım, dört nerede?'),
  5: bobi('Where is number five?', 'Göster bakalım, beş nerede?'),
  6: bobi('Where is number six?', 'Göster bakalım, altı nerede?'),
  7: bobi('Where is number seven?', 'Göster bakalım, yedi nerede?'),
  8: bobi('Where is number eight?', 'Göster bakalım, sekiz nerede?'),
  9: bobi('Where is number nine?', 'Göster bakalım, dokuz nerede?'),
  10: bobi('Where is number ten?', 'Göster bakalım, hangisi on?'),
});

/** Place. */
export const placeLines = declareLines<`${Amount}`>('numbers-place', {
  1: bobi('Please put one in the box.', 'Kutuya bir tane koyalım.'),
  2: bobi('Please put two in the box.', 'Kutuya iki tane koyalım.'),
  3: bobi('Please put three in the box.', 'Kutuya üç tane koyalım.'),
  4: bobi('Please put four in the box.', 'Kutuya dört tane koyalım.'),
  5: bobi('Please put five in the box.', 'Kutuya beş tane koyalım.'),
  6: bobi('Please put six in the box.', 'Kutuya altı tane koyalım.'),
  7: bobi('Please put seven in the box.', 'Kutuya yedi tane koyalım.'),
  8: bobi('The box needs eight of them.', 'Kutuya sekiz tane koyalım.'),
  9: bobi('Please put nine in the box.', 'Kutuya dokuz tane koyalım.'),
  10: bobi('Please put ten in the box.', 'Kutuya on tane koyalım.'),
});

/** Match. */
export const matchLines = declareLines<`${Amount}`>('numbers-match', {
  1: bobi("Let's find the plate with one.", 'Hangi tabakta bir tane var?'),
  2: bobi("Let's find the plate with two.", 'Hangi tabakta iki tane var?'),
  3: bobi("Let's find the plate with three.", 'Hangi tabakta üç tane var?'),
  4: bobi("Let's find the plate with four.", 'Hangi tabakta dört tane var?'),
  5: bobi("Let's find the plate with five.", 'Hangi tabakta beş tane var?'),
  6: bobi("Let's find the plate with six.", 'Hangi tabakta altı tane var?'),
  7: bobi("Let's find the plate with seven.", 'Hangi tabakta yedi tane var?'),
  8: bobi("Let's find the plate with eight.", 'Hangi tabakta sekiz tane var?'),
  9: bobi("Let's find the plate with nine.", 'Hangi tabakta dokuz tane var?'),
  10: bobi("Let's find the plate with ten.", 'Hangi tabakta on tane var?'),
});

/** The last number counted is how many there are. */
export const totalLines = declareLines<`${Amount}`>('numbers-total', {
  1: ela('Yes, there is just one!', 'Evet, sadece bir tane var!'),
  2: ela('Yes, there are two of them!', 'Evet, tam iki tane var!'),
  3: ela('Yes, there are three of them!', 'Evet, tam üç tane var!'),
  4: ela('Yes, there are four of them!', 'Evet, tam dört tane var!'),
  5: ela('Yes, there are five of them!', 'Evet, tam beş tane var!'),
  6: ela('Yes, there are six of them!', 'Evet, tam altı tane var!'),
  7: ela('Yes, there are seven of them!', 'Evet, tam yedi tane var!'),
  8: ela('Yes, there are eight of them!', 'Evet, tam sekiz tane var!'),
  9: ela('Yes, there are nine of them!', 'Evet, tam dokuz tane var!'),
  10: ela('Yes, there are ten of them!', 'Evet, tam on tane var!'),
});
