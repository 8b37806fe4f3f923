import type { Game } from '@/kit';

import { BLOCKS } from './art';
import { Numbers } from './Numbers';
import { nameLines } from './nameLines';

export const numbers: Game = {
  id: 'numbers',
  picture: BLOCKS,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Numbers,
};
