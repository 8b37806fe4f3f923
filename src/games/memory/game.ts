import { type Game, loadable } from '@/kit';

import { PAIR } from './art';
import { nameLines } from './nameLines';

export const memory: Game = {
  id: 'memory',
  picture: PAIR,
  family: 'purple',
  name: nameLines.name,
  code: loadable(() => import('./Memory')),
};
