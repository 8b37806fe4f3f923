import { declareStrings } from '@/kit';

export const useStrings = declareStrings('wardrobe', {
  en: { doll: 'The doll', wand: 'Magic wand', clothes: 'Clothes', shoes: 'Shoes', glasses: 'Glasses' },
  tr: {
    doll: 'Oyuncak bebek',
    wand: 'Sihirli değnek',
    clothes: 'Kıyafetler',
    shoes: 'Ayakkabılar',
    glasses: 'Gözlükler',
  },
});
