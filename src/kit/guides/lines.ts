import { bobi, declareLines, ela } from '../voice/line';

export const lines = declareLines('guides', {
  elaHere: ela("Hello, I'm right here!", 'Merhaba, ben buradayım!'),
  elaTogether: ela('I like playing with you.', 'Seninle oynamak çok güzel.'),
  elaFriend: ela('Bobi is my best friend.', 'Bobi benim en iyi arkadaşım.'),
  bobiHappy: bobi("Woof! I'm so happy!", 'Hav hav! Çok mutluyum!'),
  bobiListens: bobi("I'm all ears!", 'Kulaklarımı diktim, seni dinliyorum!'),
  bobiTickles: bobi('That tickles my tummy!', 'Ay, çok gıdıklandım!'),
});
