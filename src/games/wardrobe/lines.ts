import { bobi, declareLines, ela } from '@/kit/pure';

/** Each thing by its colour. These are also the tiles' labels. */
export const itemLines = declareLines('wardrobe-item', {
  raincoat: ela('A yellow raincoat!', 'Sarı yağmurluk!'),
  pyjamas: ela('Soft blue pyjamas!', 'Yumuşacık mavi pijama!'),
  dungarees: ela('Green dungarees with a pocket!', 'Yeşil bahçıvan tulumu!'),
  'winter-coat': ela('A red winter coat!', 'Bu kırmızı mont kış için.'),
  'beach-clothes': ela('Orange clothes for the beach!', 'Turuncu plaj kıyafeti!'),
  'party-dress': ela('A purple party dress!', 'Mor parti elbisesi!'),
  'doctor-coat': ela("A white doctor's coat!", 'Bu da beyaz doktor kıyafeti.'),
  'bee-costume': ela('A yellow and black bee costume!', 'Sarı siyah arı kostümü!'),

  'rain-boots': ela('Red rain boots!', 'Kırmızı yağmur çizmeleri!'),
  slippers: ela('Pink bunny slippers!', 'Pembe tavşanlı terlikler!'),
  trainers: ela('Blue running shoes!', 'Mavi spor ayakkabılar!'),
  'snow-boots': ela('Brown snow boots!', 'Kahverengi kar botları!'),
  sandals: ela('Orange summer sandals!', 'Turuncu yazlık sandaletler!'),
  'ballet-shoes': ela('Purple dancing shoes!', 'Mor dans ayakkabıları!'),
  flippers: ela('Big green flippers!', 'Kocaman yeşil paletler!'),
  skates: ela('Yellow roller skates!', 'Sarı tekerlekli patenler!'),

  'round-glasses': ela('Round yellow glasses!', 'Bu sarı gözlük yuvarlak.'),
  'heart-glasses': ela('Red glasses with hearts!', 'Bu kırmızı gözlük kalp şeklinde.'),
  'star-glasses': ela('Purple star glasses!', 'Bu mor gözlük yıldız şeklinde.'),
  'square-glasses': ela('Square green glasses!', 'Yeşil kare gözlük!'),
  'flower-glasses': ela('Pink flower glasses!', 'Pembe çiçekli gözlüğünü taktı.'),
  sunglasses: ela('Black sunglasses for sunny days!', 'Siyah güneş gözlüğü!'),
  goggles: ela('Blue swimming goggles!', 'Bu da mavi deniz gözlüğü.'),
  'no-glasses': ela('No glasses this time!', 'Bu sefer gözlük yok!'),
});

export const lines = declareLines('wardrobe', {
  clothes: ela('Here are her clothes.', 'Kıyafetler burada duruyor.'),
  shoes: ela('Here are her shoes.', 'Ayakkabılar burada duruyor.'),
  glasses: ela('Here are her glasses.', 'Gözlükler burada duruyor.'),
  invite: ela('What shall she wear today?', 'Bebek bugün ne giysin?'),
  bobiScarf: bobi('Look, my scarf changed colour!', 'Bak, fularımın rengi değişti!'),

  dollWaves: ela('The doll is waving to you!', 'Bebek sana el sallıyor!'),
  dollHello: bobi('Hello there, little doll!', 'Merhaba, küçük bebek!'),
  dollHair: ela('Her hair is made of wool.', 'Bebeğin saçları yünden yapılmış.'),

  wandChanged: ela('The magic wand changed everything!', 'Sihirli değnek hepsini değiştirdi!'),
  wandHeadToToe: bobi('New clothes from head to toe!', 'Baştan aşağı yeni kıyafetler!'),
  wandLook: ela("Let's see what she's wearing now.", 'Bakalım şimdi ne giymiş.'),

  rainReady: bobi("We're ready for the rain!", 'Yağmura hazırız!'),
  rainMirror: ela("Look, it's raining in the mirror!", 'Bak, aynada yağmur yağıyor!'),
  nightMoon: bobi('The moon is in the mirror!', 'Aynada ay dede var!'),
  nightBed: ela('We wear pyjamas to bed.', 'Uyurken pijama giyeriz.'),
  gardenCarrots: bobi("Let's go and plant some carrots!", 'Hadi, bahçeye havuç ekelim!'),
  gardenApples: ela('There are apples on the tree!', 'Ağaçta kırmızı elmalar var!'),
  snowFalling: bobi("Look, it's snowing in the mirror!", 'Bak, aynada kar yağıyor!'),
  snowWarm: ela('This coat keeps her warm.', 'Bu mont onu sıcak tutar.'),
  beachSea: bobi("We're going to the sea!", 'Hadi, denize gidiyoruz!'),
  beachBoat: ela('A little boat is sailing by.', 'Denizde küçük bir tekne var.'),
  partyBalloons: bobi('There are balloons at the party!', 'Partide renkli balonlar var!'),
  partyDance: ela("It's time to dance!", 'Şimdi dans etme zamanı!'),
  doctorHere: bobi('The doctor is here!', 'Bak, doktor geldi!'),
  doctorListens: ela('The doctor listens to our hearts.', 'Doktor kalbimizi dinler.'),
  beeFlowers: bobi('The bee is visiting the flowers!', 'Arı çiçekleri geziyor!'),
  beeHoney: ela('Bees make sweet honey.', 'Arılar tatlı bal yapar.'),

  bootsPuddles: bobi("Let's jump in the puddles!", 'Hadi, sularda zıplayalım!'),
  slippersEars: bobi('Those slippers have long ears!', 'Terliklerin uzun kulakları var!'),
  trainersRun: bobi("We're ready to run!", 'Artık koşmaya hazırız!'),
  snowBootsWarm: bobi('Now her feet are warm.', 'Ayakları şimdi sıcacık.'),
  sandalsToes: bobi('I can see her toes!', 'Ayak parmakları görünüyor!'),
  balletTiptoe: bobi('Dancers walk on their toes.', 'Dansçılar parmak ucunda yürür.'),
  flippersDuck: bobi('Her feet look like duck feet!', 'Ayakları ördek gibi oldu!'),
  skatesWheels: bobi('The wheels go round and round!', 'Tekerlekler dönüp duruyor!'),

  glassesNose: bobi('The glasses sit on her nose.', 'Gözlüğü burnunun üstüne taktı.'),
  sunglassesShade: bobi('Now her eyes are in the shade.', 'Güneş artık gözüne gelmez.'),
  gogglesFish: bobi('Now she can see the fish!', 'Şimdi balıkları görebilir!'),
});
