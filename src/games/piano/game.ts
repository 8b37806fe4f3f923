import keyboard from '@assets/pictures/musical-keyboard.webp';

import { type Game, loadable } from '@/kit';

import { nameLines } from './nameLines';

export const piano: Game = {
  id: 'piano',
  picture: keyboard,
  family: 'purple',
  name: nameLines.name,
  code: loadable(() => import('./Piano')),
};
