import { declareStrings } from '@/kit';

export const useStrings = declareStrings('numbers', {
  en: {
    apple: 'Apple',
    pear: 'Pear',
    strawberry: 'Strawberry',
    tangerine: 'Tangerine',
  },
  tr: {
    apple: 'Elma',
    pear: 'Armut',
    strawberry: 'Çilek',
    tangerine: 'Mandalina',
  },
});
