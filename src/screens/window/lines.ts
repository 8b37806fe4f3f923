import { bobi, declareLines } from '@/kit/voice/line';

export const windowLines = declareLines('window', {
  empty: bobi('There are no pictures here yet.', 'Burada henüz resim yok.'),
});
