import type { Game } from '@/kit';

import { Attention } from './Attention';
import { nameLines } from './nameLines';
import { TILE } from './tile';

export const attention: Game = {
  id: 'attention',
  picture: TILE,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Attention,
};
