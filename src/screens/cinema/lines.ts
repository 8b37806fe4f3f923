import { declareLines, ela } from '@/kit/voice/line';

export const cinemaLines = declareLines('cinema', {
  empty: ela('There are no films here yet.', 'Burada henüz film yok.'),
});
