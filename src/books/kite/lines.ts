import { declareLines, ela } from '@/kit/pure';

export const lines = declareLines('book-kite', {
  flying: ela(
    'Ela and Bobi have a kite. Up, up it goes!',
    'Ela ile Bobi parka gitti. Uçurtma göklere yükseldi!',
  ),
  wind: ela(
    'The wind blows it away. Wait for us, little kite!',
    'Rüzgâr esti, ip koptu. Bizi bekle, uçurtma!',
  ),
  hill: ela(
    'They run over the hill. Wait for us, little kite!',
    'Koşa koşa tepeyi aştılar. Bizi bekle, uçurtma!',
  ),
  bridge: ela(
    'They run across the bridge. Wait for us, little kite!',
    'Sonra köprüden geçtiler. Bizi bekle, uçurtma!',
  ),
  stuck: ela(
    'The kite is waiting in a tree. But it is so high!',
    'Uçurtma bir ağaca takıldı. Ama ağaç çok yüksek!',
  ),
  squirrel: ela(
    'A squirrel brings it down. Thank you, little squirrel!',
    'Bir sincap yardıma geldi. Teşekkürler, küçük sincap!',
  ),
  home: ela(
    'Now everyone is home again. Good night, little kite.',
    'Hep birlikte eve döndüler. İyi geceler, uçurtma.',
  ),
});
