import picture from '@assets/pictures/raised-hand-medium-light-skin-tone.webp';

import type { Game } from '@/kit';

import { Body } from './Body';
import { nameLines } from './nameLines';

export const body: Game = {
  id: 'body',
  picture,
  family: 'blue',
  name: nameLines.name,
  getComponent: () => Body,
};
