import { type Book, pagesOf } from '../book';
import { lines } from './lines';
import { cover, scenes } from './scenes';

export const rainbow: Book = {
  id: 'rainbow',
  title: { en: 'Where Are the Colours?', tr: 'Renkler Nereye Saklandı?' },
  family: 'purple',
  cover,
  pages: pagesOf(lines, scenes),
};
