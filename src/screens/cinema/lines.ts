import { bobi, declareLines, ela } from '@/kit/voice/line';

export const cinemaLines = declareLines('cinema', {
  empty: ela('There are no films here yet.', 'Burada henüz film yok.'),
  curtain: ela('Touch the curtain and see!', 'Perdeye dokun, bak ne olacak!'),
  ball: bobi("That's my shadow, playing ball!", 'Bak, gölgem top oynuyor!'),
  butterfly: bobi('My shadow is chasing a butterfly!', 'Gölgem kelebeğin peşinden koşuyor!'),
  rabbit: bobi('My shadow hops like a rabbit!', 'Gölgem tavşan gibi zıplıyor!'),
  bravo: ela('What a lovely show, Bobi!', 'Aferin Bobi, ne güzel oynadın!'),
});
