import { declareLines, ela } from '@/kit/pure';

export const lines = declareLines('book-rainbow', {
  rain: ela(
    'Pitter-patter goes the rain. Where are all the colours hiding?',
    'Şıp şıp yağmur yağıyor. Renkler nereye saklandı?',
  ),
  red: ela(
    'Here is a red ladybird. Come out and play, red!',
    'İşte kırmızı bir uğur böceği. Kırmızı, sen de gel!',
  ),
  orange: ela(
    'Here is an orange cat. Come out and play, orange!',
    'İşte turuncu bir kedi. Turuncu, sen de gel!',
  ),
  yellow: ela(
    'Here is a yellow chick. Come out and play, yellow!',
    'İşte sarı bir civciv. Sarı, sen de gel!',
  ),
  green: ela('Here is a green frog. Come out and play, green!', 'İşte yeşil bir kurbağa. Yeşil, sen de gel!'),
  blue: ela('Here is a blue butterfly. Come out and play, blue!', 'İşte mavi bir kelebek. Mavi, sen de gel!'),
  purple: ela('Here is a purple flower. Come out and play, purple!', 'İşte mor bir çiçek. Mor, sen de gel!'),
  together: ela(
    'All the colours are holding hands. Look, they made a rainbow!',
    'Renkler el ele verdi. Bak, gökkuşağı çıktı!',
  ),
});
