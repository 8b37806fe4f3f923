import type { Game } from '@/kit';

import { PAIR } from './art';
import { Memory } from './Memory';
import { nameLines } from './nameLines';

export const memory: Game = {
  id: 'memory',
  picture: PAIR,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Memory,
};
