import { bobi, declareLines, ela } from '@/kit/pure';

export const stepLines = declareLines('car-wash-step', {
  soap: bobi("Let's put soap on the car!", 'Önce arabayı sabunlayalım!'),
  scrub: bobi('Now scrub it with the sponge!', 'Süngerle güzelce ovalayalım!'),
  rinse: bobi('Now wash the bubbles away!', 'Şimdi bol suyla durulayalım!'),
  dry: bobi("Let's dry the car with a towel!", 'Bir de havluyla kurulayalım!'),
});

export const doneLines = declareLines('car-wash-done', {
  soap: ela('Look at all those bubbles!', 'Her yer köpük köpük oldu!'),
  scrub: ela('The mud is all gone!', 'Hiç çamur kalmadı!'),
  rinse: ela('You washed it so well!', 'Ne güzel yıkadın!'),
  dry: ela('The car is clean and shiny!', 'Araba pırıl pırıl oldu!'),
});
