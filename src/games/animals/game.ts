import picture from '@assets/pictures/cow-face.webp';

import type { Game } from '@/kit';

import { Animals } from './Animals';
import { nameLines } from './nameLines';

export const animals: Game = {
  id: 'animals',
  picture,
  family: 'green',
  name: nameLines.name,
  getComponent: () => Animals,
};
