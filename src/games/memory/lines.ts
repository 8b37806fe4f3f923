import { bobi, declareLines, ela } from '@/kit/pure';

export const lines = declareLines('memory', {
  begin: bobi('Find two that are the same!', 'Aynı olan iki resmi bulalım!'),
  partner: bobi('Where is the other one?', 'Acaba bunun eşi nerede?'),
});

export const pairLines = declareLines('memory-pair', {
  same: ela('Look, they are the same!', 'Evet, bu resimler aynı!'),
  both: ela('You found them both!', 'Harika, bir çift buldun!'),
  remembered: ela('Well done, they go together!', 'Aferin, eşini buldun!'),
});
