import airplane from '@assets/pictures/airplane.webp';
import alarmClock from '@assets/pictures/alarm-clock.webp';
import automobile from '@assets/pictures/automobile.webp';
import babyChick from '@assets/pictures/baby-chick.webp';
import banana from '@assets/pictures/banana.webp';
import beverageBox from '@assets/pictures/beverage-box.webp';
import bus from '@assets/pictures/bus.webp';
import carrot from '@assets/pictures/carrot.webp';
import cat from '@assets/pictures/cat.webp';
import cow from '@assets/pictures/cow.webp';
import crescentMoon from '@assets/pictures/crescent-moon.webp';
import duck from '@assets/pictures/duck.webp';
import elephant from '@assets/pictures/elephant.webp';
import ferry from '@assets/pictures/ferry.webp';
import fish from '@assets/pictures/fish.webp';
import fox from '@assets/pictures/fox.webp';
import giraffe from '@assets/pictures/giraffe.webp';
import grapes from '@assets/pictures/grapes.webp';
import horse from '@assets/pictures/horse.webp';
import kite from '@assets/pictures/kite.webp';
import ladyBeetle from '@assets/pictures/lady-beetle.webp';
import leafyGreen from '@assets/pictures/leafy-green.webp';
import lemon from '@assets/pictures/lemon.webp';
import leopard from '@assets/pictures/leopard.webp';
import locomotive from '@assets/pictures/locomotive.webp';
import mountain from '@assets/pictures/mountain.webp';
import nestWithEggs from '@assets/pictures/nest-with-eggs.webp';
import octopus from '@assets/pictures/octopus.webp';
import penguin from '@assets/pictures/penguin.webp';
import pomegranate from '@assets/pictures/pomegranate.webp';
import princess from '@assets/pictures/princess.webp';
import rabbit from '@assets/pictures/rabbit.webp';
import redApple from '@assets/pictures/red-apple.webp';
import robot from '@assets/pictures/robot.webp';
import soccerBall from '@assets/pictures/soccer-ball.webp';
import softIceCream from '@assets/pictures/soft-ice-cream.webp';
import star from '@assets/pictures/star.webp';
import sun from '@assets/pictures/sun.webp';
import tangerine from '@assets/pictures/tangerine.webp';
import tulip from '@assets/pictures/tulip.webp';
import umbrella from '@assets/pictures/umbrella.webp';
import violin from '@assets/pictures/violin.webp';
import watermelon from '@assets/pictures/watermelon.webp';
import yoYo from '@assets/pictures/yo-yo.webp';
import zebra from '@assets/pictures/zebra.webp';

import type { Language } from '@/kit/pure';

import type { tellLines } from './lines';

/** Both cases are written out, since converting one to the other confuses I and İ. */
export type Letter = {
  readonly id: keyof typeof tellLines;
  readonly capital: string;
  readonly small: string;
  /** Of the word that the letter's line names. */
  readonly picture: number;
};

function letter(id: Letter['id'], capital: string, small: string, picture: number): Letter {
  return { id, capital, small, picture };
}

export const ALPHABETS: Record<Language, readonly Letter[]> = {
  en: [
    letter('a', 'A', 'a', redApple),
    letter('b', 'B', 'b', soccerBall),
    letter('c', 'C', 'c', cat),
    letter('d', 'D', 'd', duck),
    letter('e', 'E', 'e', elephant),
    letter('f', 'F', 'f', fish),
    letter('g', 'G', 'g', grapes),
    letter('h', 'H', 'h', horse),
    letter('i', 'I', 'i', ladyBeetle),
    letter('j', 'J', 'j', beverageBox),
    letter('k', 'K', 'k', kite),
    letter('l', 'L', 'l', lemon),
    letter('m', 'M', 'm', crescentMoon),
    letter('n', 'N', 'n', nestWithEggs),
    letter('o', 'O', 'o', octopus),
    letter('p', 'P', 'p', penguin),
    letter('q', 'Q', 'q', princess),
    letter('r', 'R', 'r', rabbit),
    letter('s', 'S', 's', star),
    letter('t', 'T', 't', locomotive),
    letter('u', 'U', 'u', umbrella),
    letter('v', 'V', 'v', violin),
    letter('w', 'W', 'w', watermelon),
    letter('x', 'X', 'x', fox),
    letter('y', 'Y', 'y', yoYo),
    letter('z', 'Z', 'z', zebra),
  ],
  tr: [
    letter('a', 'A', 'a', automobile),
    letter('b', 'B', 'b', fish),
    letter('c', 'C', 'c', babyChick),
    letter('c-cedilla', 'Ç', 'ç', tulip),
    letter('d', 'D', 'd', softIceCream),
    letter('e', 'E', 'e', redApple),
    letter('f', 'F', 'f', elephant),
    letter('g', 'G', 'g', sun),
    letter('soft-g', 'Ğ', 'ğ', mountain),
    letter('h', 'H', 'h', carrot),
    letter('dotless-i', 'I', 'ı', leafyGreen),
    letter('i', 'İ', 'i', cow),
    letter('j', 'J', 'j', leopard),
    letter('k', 'K', 'k', cat),
    letter('l', 'L', 'l', lemon),
    letter('m', 'M', 'm', banana),
    letter('n', 'N', 'n', pomegranate),
    letter('o', 'O', 'o', bus),
    letter('o-umlaut', 'Ö', 'ö', duck),
    letter('p', 'P', 'p', tangerine),
    letter('r', 'R', 'r', robot),
    letter('s', 'S', 's', alarmClock),
    letter('s-cedilla', 'Ş', 'ş', umbrella),
    letter('t', 'T', 't', rabbit),
    letter('u', 'U', 'u', airplane),
    letter('u-umlaut', 'Ü', 'ü', grapes),
    letter('v', 'V', 'v', ferry),
    letter('y', 'Y', 'y', star),
    letter('z', 'Z', 'z', giraffe),
  ],
};
