import { basket } from './basket/book';
import type { Book } from './book';
import { kite } from './kite/book';
import { rainbow } from './rainbow/book';

/** The bundled books, in the order in which they hang on the Story Tree. */
export const BOOKS: readonly Book[] = [kite, rainbow, basket];
