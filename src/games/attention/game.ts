import picture from '@assets/pictures/magnifying-glass-tilted-left.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const attention: Game = {
  id: 'attention',
  picture,
  family: 'purple',
  name: nameLines.name,
  code: loadable(() => import('./Attention')),
};
