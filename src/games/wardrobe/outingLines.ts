import { bobi, declareLines, ela } from '@/kit/pure';

export const outingLines = declareLines('wardrobe-outing', {
  rain: ela("Let's play in the rain!", 'Yağmurda oynayalım!'),
  puddle: bobi('Splish, splash, in the puddle!', 'Şap şup, suda zıplıyor!'),
  puddleBoots: bobi('Boots make a great big splash!', 'Çizmeler suyu nasıl da sıçrattı!'),
  rainbow: ela('The rain stopped. Look, a rainbow!', 'Yağmur dindi, gökkuşağı çıktı!'),
  rainAgain: ela("Pitter, patter, it's raining again!", 'Şıp şıp, yine yağmur yağıyor!'),

  night: ela("It's nearly time for bed.", 'Uyku vakti yaklaşıyor.'),
  sleep: ela('Good night, little doll.', 'İyi uykular, küçük bebek.'),
  wake: bobi('Our doll is awake again!', 'Bebeğimiz uyandı!'),
  lampOn: ela('The lamp makes little stars!', 'Lambadan yıldızlar çıktı!'),
  lampOff: ela('Now the lamp is off.', 'Lambayı kapattık.'),

  garden: ela("Let's do some gardening!", 'Bahçede biraz çalışalım!'),
  water: ela('Water helps the carrots grow.', 'Havuçları suladık, büyüyorlar.'),
  carrot: bobi('What a big carrot!', 'Kocaman bir havuç çıktı!'),
  sow: ela("Let's plant some more.", 'Yeni havuçlar ekelim.'),
  apple: ela('An apple fell into the basket!', 'Elma sepete düştü!'),
  applesGrow: bobi('The tree has new apples!', 'Ağaçta yeni elmalar var!'),

  snow: ela("Let's play in the snow!", 'Karda oynayalım!'),
  snowball: ela("Let's roll a big snowball.", 'Kocaman bir kartopu yuvarlayalım.'),
  snowHead: ela('Now the head goes on top.', 'Şimdi de başını koyalım.'),
  snowman: bobi('We built a snowman!', 'Kardan adam yaptık!'),
  robin: ela('A little bird was hiding there!', 'Ağaçta minik bir kuş varmış!'),
  snowyTree: bobi('The tree is all snowy again!', 'Ağaç yine bembeyaz oldu!'),

  beach: ela('Here we are at the seaside!', 'İşte deniz kenarındayız!'),
  sand: ela("Let's pile up the sand.", 'Kumları üst üste yığalım.'),
  towers: ela('Now it has two towers.', 'İki tane de kulesi oldu.'),
  castle: bobi('We built a sandcastle!', 'Kumdan kale yaptık!'),
  crab: bobi('Hello there, little crab!', 'Merhaba, küçük yengeç!'),
  crabHides: ela('The crab is hiding again.', 'Yengeç yine saklandı.'),

  party: ela('Welcome to the party!', 'Partiye hoş geldin!'),
  blow: ela('We blew out the candle!', 'Üfledik, mum söndü!'),
  candle: bobi('The candle is glowing again!', 'Mum yine yanıyor!'),
  balloons: bobi('The present is full of balloons!', 'Hediyeden balonlar çıktı!'),
  dance: ela("It's time to dance!", 'Şimdi dans etme zamanı!'),

  clinic: bobi('The doctor is here!', 'Bak, doktor geldi!'),
  heart: ela("Thump, thump, that's Bobi's heart!", "Bobi'nin kalbi küt küt atıyor!"),
  heartTickles: bobi('That tickles, doctor!', 'Doktor, gıdıklanıyorum!'),
  bandage: ela("Let's bandage teddy's paw.", 'Ayıcığın patisini saralım.'),
  teddyWell: bobi('Teddy is all better now!', 'Ayıcık iyileşti!'),

  meadow: ela("Let's visit the flowers!", 'Çiçeklerin yanına gidelim!'),
  flower: ela('The big flower is opening!', 'Kocaman çiçek açıyor!'),
  flowerRests: ela('Now the flower is resting.', 'Çiçek şimdi dinleniyor.'),
  bees: bobi('Here come the little bees!', 'Minik arılar dışarı çıktı!'),
  honey: ela('The jar is full of honey!', 'Kavanoz balla doldu!'),

  skates: bobi('Look at those skates roll!', 'Patenlerle ne hızlı kayıyor!'),
  flippers: bobi('Waddle, waddle, just like a duck!', 'Ördek gibi paytak paytak yürüyor!'),
});
