import { declareStrings } from '@/kit';

export const useAnimalNames = declareStrings('homes-animals', {
  en: {
    dog: 'Dog',
    cat: 'Cat',
    cow: 'Cow',
    sheep: 'Sheep',
    pig: 'Pig',
    hen: 'Hen',
    duck: 'Duck',
    frog: 'Frog',
    bird: 'Bird',
    owl: 'Owl',
  },
  tr: {
    dog: 'Köpek',
    cat: 'Kedi',
    cow: 'İnek',
    sheep: 'Koyun',
    pig: 'Domuz',
    hen: 'Tavuk',
    duck: 'Ördek',
    frog: 'Kurbağa',
    bird: 'Kuş',
    owl: 'Baykuş',
  },
});

export const useHomeNames = declareStrings('homes', {
  en: {
    dog: 'Kennel',
    cat: 'Basket',
    cow: 'Barn',
    sheep: 'Field',
    pig: 'Muddy puddle',
    hen: 'Henhouse',
    duck: 'Pond',
    frog: 'Lily pad',
    bird: 'Nest',
    owl: 'Hollow tree',
  },
  tr: {
    dog: 'Kulübe',
    cat: 'Sepet',
    cow: 'Ahır',
    sheep: 'Çayır',
    pig: 'Çamur',
    hen: 'Kümes',
    duck: 'Göl',
    frog: 'Nilüfer yaprağı',
    bird: 'Yuva',
    owl: 'Ağaç kovuğu',
  },
});
