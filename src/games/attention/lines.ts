import { bobi, declareLines } from '@/kit/pure';

export const lines = declareLines('attention', {
  odd: bobi('Which one is different?', 'Hangisi farklı, bulalım mı?'),
  same: bobi('Find the one like this!', 'Hadi, bunun aynısını bulalım!'),
});
