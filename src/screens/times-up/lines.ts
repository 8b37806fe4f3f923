import { declareLines, ela } from '@/kit/voice/line';

export const lines = declareLines('times-up', {
  restSoon: ela('Bobi and I will rest soon.', 'Bobi ile birazdan dinleneceğiz.'),
  enough: ela("That's all for today.", 'Bugünlük bu kadar.'),
  goodbye: ela('We had a lovely time. Bye-bye!', 'Ne güzel oynadık. Hoşça kal!'),
});
