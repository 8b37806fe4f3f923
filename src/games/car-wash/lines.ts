import { bobi, declareLines, ela } from '@/kit/pure';

export const stepLines = declareLines('car-wash-step', {
  soap: bobi("Let's put soap on the car!", 'Çamurlu arabayı sabunla köpürtelim!'),
  scrub: bobi('Now scrub it with the sponge!', 'Şimdi süngerle güzelce silelim!'),
  rinse: bobi('Now wash the bubbles away!', 'Şimdi arabanın üstüne su tutalım!'),
  dry: bobi("Let's dry the car with a towel!", 'Şimdi havluyla kurulayalım!'),
});

export const doneLines = declareLines('car-wash-done', {
  soap: ela('Look at all those bubbles!', 'Arabanın her yeri köpük oldu!'),
  scrub: ela('The mud is all gone!', 'Hiç çamur kalmadı!'),
  rinse: ela('You washed it so well!', 'Arabayı çok güzel temizledin!'),
  dry: ela('The car is clean and shiny!', 'Araba tertemiz oldu!'),
});
