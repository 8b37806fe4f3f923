import type { Game } from '@/kit';

import { Animals } from './Animals';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const animals: Game = {
  id: 'animals',
  picture: TILE,
  family: 'green',
  name: nameLines.name,
  getComponent: () => Animals,
};
