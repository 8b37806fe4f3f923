import { declareStrings } from '@/kit';

export const useStrings = declareStrings('numbers', {
  en: {
    recognise: 'Find the number',
    count: 'Count',
    place: 'Fill the box',
    order: 'Put in order',
    match: 'Match number and plate',
    apple: 'Apple',
    pear: 'Pear',
    strawberry: 'Strawberry',
    tangerine: 'Tangerine',
  },
  tr: {
    recognise: 'Sayıyı bul',
    count: 'Say',
    place: 'Kutuya koy',
    order: 'Sıraya diz',
    match: 'Sayıyı tabakla eşleştir',
    apple: 'Elma',
    pear: 'Armut',
    strawberry: 'Çilek',
    tangerine: 'Mandalina',
  },
});
