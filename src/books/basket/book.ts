import { type Book, pagesOf } from '../book';
import { lines } from './lines';
import { cover, scenes } from './scenes';

export const basket: Book = {
  id: 'basket',
  title: { en: 'A Basket for Hedgehog', tr: 'Kirpinin Meyve Sepeti' },
  family: 'orange',
  cover,
  pages: pagesOf(lines, scenes),
};
