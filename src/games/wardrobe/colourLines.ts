import { declareLines, ela, type Line } from '@/kit/pure';

import { type Colour, PALETTES } from './colours';
import { type Item, ITEMS } from './items';

type Wording = (en: string, tr: string) => ReturnType<typeof ela>;

const TURKISH: Readonly<Record<Colour, string>> = {
  red: 'kırmızı',
  orange: 'turuncu',
  yellow: 'sarı',
  green: 'yeşil',
  blue: 'mavi',
  purple: 'mor',
  pink: 'pembe',
  brown: 'kahverengi',
  white: 'beyaz',
  black: 'siyah',
};

function made(english: (colour: string) => string, noun: string): Wording {
  return (en, tr) => ela(`We made ${english(en)}!`, `Bak, ${tr} ${noun} yaptık!`);
}

function turned(english: string, turkish: string): Wording {
  return (en, tr) => ela(`Now the ${english} are ${en}!`, `${turkish} ${tr} oldu!`);
}

const one = (colour: string): string => `${colour === 'orange' ? 'an' : 'a'} ${colour}`;

/** Every pair of glasses is called by one word, so they share their lines. */
const WORDINGS: Readonly<Record<Item<'clothes' | 'shoes'> | 'glasses', Wording>> = {
  raincoat: made((colour) => `${one(colour)} raincoat`, 'bir yağmurluk'),
  pyjamas: made((colour) => `${colour} pyjamas`, 'bir pijama'),
  dungarees: made((colour) => `${colour} dungarees`, 'bir tulum'),
  'winter-coat': made((colour) => `${one(colour)} winter coat`, 'bir mont'),
  'beach-clothes': made((colour) => `${colour} beach clothes`, 'bir plaj kıyafeti'),
  'party-dress': made((colour) => `${one(colour)} party dress`, 'bir elbise'),
  'doctor-coat': made((colour) => `${one(colour)} doctor's coat`, 'bir doktor önlüğü'),
  'bee-costume': (en, tr) =>
    en === 'yellow'
      ? ela('We made a yellow bee costume!', 'Bak, sarı bir arı kostümü yaptık!')
      : ela(`We made a bee with ${en} wings!`, `Bak, ${tr} kanatlı bir arı yaptık!`),
  'rain-boots': turned('rain boots', 'Çizmeler'),
  slippers: turned('slippers', 'Terlikler'),
  trainers: turned('running shoes', 'Ayakkabılar'),
  'snow-boots': turned('snow boots', 'Botlar'),
  sandals: turned('sandals', 'Sandaletler'),
  'ballet-shoes': turned('ballet shoes', 'Bale pabuçları'),
  flippers: turned('flippers', 'Paletler'),
  skates: turned('skates', 'Patenler'),
  glasses: turned('glasses', 'Gözlük'),
};

function thingOf(item: Item): keyof typeof WORDINGS {
  return item in WORDINGS ? (item as Item<'clothes' | 'shoes'>) : 'glasses';
}

/** A whole sentence, and so a clip of its own, for each thing in each of its colours. */
export const colourLines = declareLines(
  'wardrobe-colour',
  Object.fromEntries(
    Object.values(ITEMS)
      .flat()
      .filter((item) => item !== 'no-glasses')
      .flatMap((item) =>
        PALETTES[item].map((colour) => [
          `${thingOf(item)}-${colour}`,
          WORDINGS[thingOf(item)](colour, TURKISH[colour]),
        ]),
      ),
  ),
);

export function colourLineOf(item: Item, colour: Colour): Line | undefined {
  return colourLines[`${thingOf(item)}-${colour}`];
}
