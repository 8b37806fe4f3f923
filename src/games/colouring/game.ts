import type { Game } from '@/kit';

import { Colouring } from './Colouring';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const colouring: Game = {
  id: 'colouring',
  picture: TILE,
  family: 'orange',
  name: nameLines.name,
  getComponent: () => Colouring,
};
