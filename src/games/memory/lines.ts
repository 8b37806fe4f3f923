import { bobi, declareLines, ela } from '@/kit/pure';

export const lines = declareLines('memory', {
  begin: bobi('Find two that are the same!', 'Resimlerin eşini bulalım!'),
  partner: bobi('Where is the other one?', 'Acaba bunun eşi nerede?'),
});

export const pairLines = declareLines('memory-pair', {
  same: ela('Look, they are the same!', 'Bak, tıpatıp aynı!'),
  both: ela('You found them both!', 'Harika, ikisi de aynı!'),
  remembered: ela('Well done, they match!', 'Aferin, eşini buldun!'),
});
