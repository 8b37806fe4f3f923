import { type Game, loadable } from '@/kit';

import { BLOCKS } from './art';
import { nameLines } from './nameLines';

export const numbers: Game = {
  id: 'numbers',
  picture: BLOCKS,
  family: 'blue',
  name: nameLines.name,
  code: loadable(() => import('./Numbers')),
};
