import { bobi, declareLines, ela } from '@/kit/voice/line';

export const lines = declareLines('sleep', {
  moon: bobi('The moon and the stars are here.', 'Ay dede ile yıldızlar geldi.'),
  goodNight: ela('Good night, and sweet dreams.', 'İyi geceler, tatlı rüyalar.'),
});
