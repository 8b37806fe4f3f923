import { declareStrings } from '@/kit/i18n/strings';

export const useGardenStrings = declareStrings('garden', {
  en: {
    tent: 'Play Tent',
    tree: 'Story Tree',
    cinema: 'Mini Cinema and Magic Window',
    sleep: 'Sleep Time',
    flower: 'Flower',
    snail: 'Snail',
    bird: 'Bird',
    puddle: 'Puddle',
    ball: 'Ball',
    ela: 'Ela',
    bobi: 'Bobi the dog',
  },
  tr: {
    tent: 'Oyun Çadırı',
    tree: 'Masal Ağacı',
    cinema: 'Mini Sinema ve Sihirli Pencere',
    sleep: 'Uyku Zamanı',
    flower: 'Çiçek',
    snail: 'Salyangoz',
    bird: 'Kuş',
    puddle: 'Su birikintisi',
    ball: 'Top',
    ela: 'Ela',
    bobi: 'Köpek Bobi',
  },
});
