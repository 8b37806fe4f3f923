import { type Book, pagesOf } from '../book';
import { lines } from './lines';
import { cover, scenes } from './scenes';

export const kite: Book = {
  id: 'kite',
  title: { en: 'Wait for Us, Little Kite!', tr: 'Bizi Bekle, Uçurtma!' },
  family: 'coral',
  cover,
  pages: pagesOf(lines, scenes),
};
