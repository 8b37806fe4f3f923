import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';
import { ABC } from './sign';

export const letters: Game = {
  id: 'letters',
  picture: ABC,
  family: 'orange',
  name: nameLines.name,
  code: loadable(() => import('./Letters')),
};
