import type { Game } from '@/kit';

import { Letters } from './Letters';
import { nameLines } from './nameLines';
import { ABC } from './sign';

export const letters: Game = {
  id: 'letters',
  picture: ABC,
  family: 'orange',
  name: nameLines.name,
  getComponent: () => Letters,
};
