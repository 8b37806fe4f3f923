import { bobi, declareLines, ela } from '../voice/line';

export const lines = declareLines('guides', {
  elaHere: ela('Hello, I am right here!', 'Merhaba, ben buradayım!'),
  elaTogether: ela('I like playing with you.', 'Seninle oynamak çok güzel.'),
  elaFriend: ela('This dog is my best friend.', 'Bu köpek benim en iyi arkadaşım.'),
  bobiHappy: bobi('I am a happy dog!', 'Ben mutlu bir köpeğim!'),
  bobiListens: bobi('I am listening to you.', 'Şimdi seni dinliyorum.'),
  bobiTickles: bobi('That tickles my tummy!', 'Karnım çok gıdıklanıyor!'),
});
