import type { Game } from '@/kit';

import { Numbers } from './Numbers';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const numbers: Game = {
  id: 'numbers',
  picture: TILE,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Numbers,
};
