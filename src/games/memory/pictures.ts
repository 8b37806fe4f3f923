import car from '@assets/pictures/automobile.webp';
import butterfly from '@assets/pictures/butterfly.webp';
import fish from '@assets/pictures/fish.webp';
import grapes from '@assets/pictures/grapes.webp';
import rainbow from '@assets/pictures/rainbow.webp';
import apple from '@assets/pictures/red-apple.webp';
import boat from '@assets/pictures/sailboat.webp';
import chick from '@assets/pictures/front-facing-baby-chick.webp';
import teddy from '@assets/pictures/teddy-bear.webp';
import turtle from '@assets/pictures/turtle.webp';

export const PICTURES = {
  apple,
  fish,
  car,
  chick,
  butterfly,
  teddy,
  turtle,
  grapes,
  rainbow,
  boat,
} as const;
