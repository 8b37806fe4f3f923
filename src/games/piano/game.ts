import type { Game } from '@/kit';

import { Piano } from './Piano';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const piano: Game = {
  id: 'piano',
  picture: TILE,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Piano,
};
