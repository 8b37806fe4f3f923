import { declareLines, ela } from '@/kit/voice/line';

export const lines = declareLines('times-up', {
  enough: ela("That's all for today.", 'Bugünlük bu kadar.'),
});
