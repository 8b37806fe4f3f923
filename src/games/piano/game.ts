import keyboard from '@assets/pictures/musical-keyboard.webp';

import type { Game } from '@/kit';

import { Piano } from './Piano';
import { nameLines } from './nameLines';

export const piano: Game = {
  id: 'piano',
  picture: keyboard,
  family: 'purple',
  name: nameLines.name,
  getComponent: () => Piano,
};
