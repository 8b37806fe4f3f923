import { bobi, declareLines } from '@/kit/pure';

export const lines = declareLines('attention', {
  odd: bobi('Which one is different?', 'Bak bakalım, hangisi farklı?'),
  same: bobi('Find one just like this!', 'Bunun aynısı nerede?'),
});
