import cat from '@assets/pictures/cat.webp';
import cow from '@assets/pictures/cow.webp';
import dog from '@assets/pictures/dog.webp';
import duck from '@assets/pictures/duck.webp';
import ewe from '@assets/pictures/ewe.webp';
import frog from '@assets/pictures/frog.webp';
import horse from '@assets/pictures/horse.webp';
import owl from '@assets/pictures/owl.webp';
import pig from '@assets/pictures/pig.webp';
import rooster from '@assets/pictures/rooster.webp';
import type { ReactElement } from 'react';

import { FindGame, type Hearable, ListenBoard, ListenOrFind, picturesOfThings, makeQuestion } from '@/kit';

import { askLines, inviteLines, tellLines } from './lines';
import { menuLines } from './menuLines';

const PICTURES = { cat, dog, cow, sheep: ewe, horse, pig, duck, rooster, frog, owl };

// An animal's id is also the name of its recording.
const ANIMALS = (Object.keys(PICTURES) as (keyof typeof PICTURES)[]).map((id): Hearable => ({
  id,
  picture: PICTURES[id],
  label: tellLines[id],
  tell: [tellLines[id], id],
  ask: [askLines[id], id],
}));

export function Animals(): ReactElement {
  return (
    <ListenOrFind
      family="blue"
      names={menuLines}
      pictures={picturesOfThings(cow, cat, duck)}
      listen={<ListenBoard items={ANIMALS} family="green" invitation={inviteLines.touch} />}
      find={
        <FindGame<Hearable> family="green" deal={(last) => makeQuestion(ANIMALS, 4, last, Math.random)} />
      }
    />
  );
}
