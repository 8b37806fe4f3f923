import { bobi, declareLines, ela } from '@/kit/voice/line';

export const doorLines = declareLines('house', {
  cinema: bobi('This is our little cinema!', 'Burası bizim küçük sinemamız!'),
  window: ela('This is the magic window!', 'İşte sihirli pencere!'),
});
