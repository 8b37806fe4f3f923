import { declareStrings } from '@/kit';

export const useStrings = declareStrings('balloons', {
  en: {
    red: 'Red balloon',
    orange: 'Orange balloon',
    yellow: 'Yellow balloon',
    green: 'Green balloon',
    blue: 'Blue balloon',
    purple: 'Purple balloon',
    pink: 'Pink balloon',
  },
  tr: {
    red: 'Kırmızı balon',
    orange: 'Turuncu balon',
    yellow: 'Sarı balon',
    green: 'Yeşil balon',
    blue: 'Mavi balon',
    purple: 'Mor balon',
    pink: 'Pembe balon',
  },
});
