import automobile from '@assets/pictures/automobile.webp';
import balloon from '@assets/pictures/balloon.webp';
import butterfly from '@assets/pictures/butterfly.webp';
import drum from '@assets/pictures/drum.webp';
import ladyBeetle from '@assets/pictures/lady-beetle.webp';
import rocket from '@assets/pictures/rocket.webp';
import sailboat from '@assets/pictures/sailboat.webp';
import teddyBear from '@assets/pictures/teddy-bear.webp';
import tulip from '@assets/pictures/tulip.webp';
import turtle from '@assets/pictures/turtle.webp';

import type { Findable, Line, PictureSource } from '@/kit';

const THINGS: readonly (readonly [id: string, picture: PictureSource, en: string, tr: string])[] = [
  ['teddy', teddyBear, 'Teddy bear', 'Oyuncak ayı'],
  ['car', automobile, 'Car', 'Araba'],
  ['balloon', balloon, 'Balloon', 'Balon'],
  ['rocket', rocket, 'Rocket', 'Roket'],
  ['boat', sailboat, 'Boat', 'Yelkenli'],
  ['drum', drum, 'Drum', 'Davul'],
  ['butterfly', butterfly, 'Butterfly', 'Kelebek'],
  ['ladybird', ladyBeetle, 'Ladybird', 'Uğur böceği'],
  ['tulip', tulip, 'Tulip', 'Lale'],
  ['turtle', turtle, 'Turtle', 'Kaplumbağa'],
];

/** The prompt never names the thing: the child has to look. */
export function thingsAskedBy(line: Line): Findable[] {
  return THINGS.map(([id, picture, en, tr]) => ({ id, picture, label: { words: { en, tr } }, ask: [line] }));
}
