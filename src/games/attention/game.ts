import picture from '@assets/pictures/magnifying-glass-tilted-left.webp';

import type { Game } from '@/kit';

import { Attention } from './Attention';
import { nameLines } from './nameLines';

export const attention: Game = {
  id: 'attention',
  picture,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Attention,
};
