import { declareStrings } from '@/kit';

export const useStrings = declareStrings('colouring', {
  en: { sheet: 'Colour the picture', undo: 'Undo', clear: 'Clear the picture' },
  tr: { sheet: 'Resmi boya', undo: 'Geri al', clear: 'Resmi temizle' },
});
