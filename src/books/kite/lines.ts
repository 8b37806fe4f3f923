import { declareLines, ela } from '@/kit/pure';

export const lines = declareLines('book-kite', {
  flying: ela(
    'Bobi and I have a kite. Up, up it goes!',
    'Bobi ile parka gittik. Uçurtmamız göklere yükseldi!',
  ),
  wind: ela(
    'The wind blows it away. Wait for us, little kite!',
    'Rüzgâr esti, ip koptu. Bizi bekle, uçurtma!',
  ),
  hill: ela(
    'We run over the hill. Wait for us, little kite!',
    'Koşa koşa tepeyi aştık. Bizi bekle, uçurtma!',
  ),
  bridge: ela(
    'We run across the bridge. Wait for us, little kite!',
    'Sonra köprüden geçtik. Bizi bekle, uçurtma!',
  ),
  stuck: ela(
    "Our kite is stuck in a tree. It's too high to reach!",
    'Uçurtmamız ağaca takıldı. Boyumuz yetişmiyor!',
  ),
  squirrel: ela(
    'A squirrel brings it down. Thank you, little squirrel!',
    'Bir sincap yardıma koştu. Sağ ol, minik sincap!',
  ),
  home: ela(
    "Now we're all home again. Good night, little kite.",
    'Hep birlikte eve döndük. İyi geceler, uçurtma.',
  ),
});
