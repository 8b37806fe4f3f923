import { type Game, loadable } from '@/kit';

import { BLOCKS } from './blocks';
import { nameLines } from './nameLines';

export const letters: Game = {
  id: 'letters',
  picture: BLOCKS,
  family: 'orange',
  name: nameLines.name,
  code: loadable(() => import('./Letters')),
};
