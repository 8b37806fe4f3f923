import { declareStrings } from '@/kit';

export const useStrings = declareStrings('piano', {
  en: { note1: 'C', note2: 'D', note3: 'E', note4: 'F', note5: 'G', note6: 'A', note7: 'B', note8: 'High C' },
  tr: {
    note1: 'Do',
    note2: 'Re',
    note3: 'Mi',
    note4: 'Fa',
    note5: 'Sol',
    note6: 'La',
    note7: 'Si',
    note8: 'İnce do',
  },
});
