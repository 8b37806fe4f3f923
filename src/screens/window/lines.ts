import { bobi, declareLines, ela } from '@/kit/voice/line';

export const windowLines = declareLines('window', {
  empty: bobi('There are no pictures here yet.', 'Burada henüz resim yok.'),
  morning: ela('Good morning, sun!', 'Günaydın, güzel güneş!'),
  day: ela('The sun is high in the sky.', 'Güneş gökyüzünde parlıyor.'),
  evening: ela('The sun is going down.', 'Akşam oldu, güneş batıyor.'),
  night: ela('The moon and stars are out.', 'Bak, ay dede çıkmış!'),
});
