import type { Game } from '@/kit';

import { Letters } from './Letters';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const letters: Game = {
  id: 'letters',
  picture: TILE,
  family: 'orange',
  name: nameLines.name,
  getComponent: () => Letters,
};
