import { bobi, declareLines, ela } from '@/kit/pure';

export const lines = declareLines('balloons', {
  ask: bobi('Can you pop a balloon?', 'Bir balona dokun bakalım!'),
});

/** Praise that names the colour of the balloon that has just gone. */
export const poppedLines = declareLines('balloons-popped', {
  red: ela('You popped a red balloon!', 'Kırmızı balonu patlattın!'),
  orange: ela('You popped an orange balloon!', 'Turuncu balonu patlattın!'),
  yellow: ela('You popped a yellow balloon!', 'Sarı balonu patlattın!'),
  green: ela('You popped a green balloon!', 'Yeşil balonu patlattın!'),
  blue: ela('You popped a blue balloon!', 'Mavi balonu patlattın!'),
  purple: ela('You popped a purple balloon!', 'Mor balonu patlattın!'),
  pink: ela('You popped a pink balloon!', 'Pembe balonu patlattın!'),
});
