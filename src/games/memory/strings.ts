import { declareStrings } from '@/kit';

export const useStrings = declareStrings('memory', {
  en: {
    apple: 'Apple',
    fish: 'Fish',
    car: 'Car',
    chick: 'Chick',
    butterfly: 'Butterfly',
    teddy: 'Teddy bear',
    turtle: 'Turtle',
    grapes: 'Grapes',
    rainbow: 'Rainbow',
    boat: 'Boat',
    hidden: 'Card {{number}}',
  },
  tr: {
    apple: 'Elma',
    fish: 'Balık',
    car: 'Araba',
    chick: 'Civciv',
    butterfly: 'Kelebek',
    teddy: 'Oyuncak ayı',
    turtle: 'Kaplumbağa',
    grapes: 'Üzüm',
    rainbow: 'Gökkuşağı',
    boat: 'Yelkenli',
    hidden: 'Kart {{number}}',
  },
});
