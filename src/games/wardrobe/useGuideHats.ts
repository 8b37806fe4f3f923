import { useMemo, useState } from 'react';

import { type Art, useDirector, useThrottledValue } from '@/kit';

import { bowArt, hatArt } from './art/hats';
import type { Colour } from './colours';
import { lines } from './lines';

const COLOURS: readonly [Colour, ...Colour[]] = ['purple', 'red', 'blue', 'pink', 'green'];

type Guide = 'ela' | 'bobi';

export type GuideHats = Readonly<Record<Guide, Art | undefined>> & {
  /** Gives a hat or a bow, or its next colour, and the guide says so. */
  readonly give: (guide: Guide) => void;
  readonly giveBothQuietly: () => void;
};

function colourAfter(gifts: number): Colour {
  return COLOURS[(gifts - 1) % COLOURS.length] ?? COLOURS[0];
}

/** What the wand has put on the guides' heads. It lasts until the child leaves the Wardrobe. */
export function useGuideHats(): GuideHats {
  const director = useDirector();
  const [gifts, setGifts] = useState({ ela: 0, bobi: 0 });
  const { ela, bobi } = useThrottledValue(gifts);
  return {
    ela: useMemo(() => (ela ? bowArt(colourAfter(ela + 2)) : undefined), [ela]),
    bobi: useMemo(() => (bobi ? hatArt(colourAfter(bobi)) : undefined), [bobi]),
    give(guide) {
      setGifts((before) => ({ ...before, [guide]: before[guide] + 1 }));
      director.effect('twinkle');
      director.speak(guide === 'ela' ? lines.elaBow : lines.bobiHat);
    },
    giveBothQuietly: () => setGifts((before) => ({ ela: before.ela + 1, bobi: before.bobi + 1 })),
  };
}
