import type { Game } from '@/kit';

import { Memory } from './Memory';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const memory: Game = {
  id: 'memory',
  picture: TILE,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Memory,
};
