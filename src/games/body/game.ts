import type { Game } from '@/kit';

import { Body } from './Body';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const body: Game = {
  id: 'body',
  picture: TILE,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Body,
};
