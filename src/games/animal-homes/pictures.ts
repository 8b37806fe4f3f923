import bird from '@assets/pictures/bird.webp';
import cat from '@assets/pictures/cat.webp';
import hen from '@assets/pictures/chicken.webp';
import cow from '@assets/pictures/cow.webp';
import dog from '@assets/pictures/dog.webp';
import duck from '@assets/pictures/duck.webp';
import sheep from '@assets/pictures/ewe.webp';
import frog from '@assets/pictures/frog.webp';
import owl from '@assets/pictures/owl.webp';
import pig from '@assets/pictures/pig.webp';

export const PICTURES = { dog, cat, cow, sheep, pig, hen, duck, frog, bird, owl } as const;
