import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Box,
  Drawing,
  type FindQuestion,
  Flight,
  HOP,
  type Move,
  Moving,
  Picture,
  ReactingTappable,
  placeAt,
  TIMING,
  useDirector,
} from '@/kit';

import { BASKET_BACK, BASKET_FRONT } from './art/cart';
import type { FruitItem } from './fruits';
import { heapIn } from './layout';

const LABEL = { words: { en: 'The basket', tr: 'Sepet' } };
const FLIGHT_MS = 700;

/** The fruits jump one after another, twice, and then fade to leave the basket empty. */
function jumpFor(place: number): Move {
  const jump = (start: number): Move['frames'] => [
    { at: start },
    { at: start + 0.08, y: -0.5, scale: 1.12 },
    { at: start + 0.16 },
  ];
  const start = 0.02 + place * 0.05;
  return {
    frames: [{ at: 0 }, ...jump(start), ...jump(start + 0.42), { at: 0.88 }, { at: 1, opacity: 0 }],
    ms: TIMING.celebration,
  };
}

type BasketProps = {
  readonly box: Box;
  readonly round: FindQuestion<FruitItem>;
  /** Where the answer lies on the cart. */
  readonly from: Box;
};

export function Basket({ box, round, from }: BasketProps): ReactElement {
  const { found, answered, celebrating } = round;
  const { effect } = useDirector();
  const nudge = (): Move => {
    effect('bounce');
    return HOP;
  };
  const heap = heapIn(box).map(({ box: bed, tilt }, place) => {
    const fruit = found[place];
    if (!fruit) return null;
    const picture = (
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${tilt}deg` }] }]}>
        <Moving move={celebrating ? jumpFor(place) : undefined} unit={bed.height}>
          <Picture source={fruit.picture} />
        </Moving>
      </View>
    );
    return answered && place === found.length - 1 ? (
      <Flight key={place} from={{ ...from, x: from.x - box.x, y: from.y - box.y }} to={bed} ms={FLIGHT_MS}>
        {picture}
      </Flight>
    ) : (
      <View key={place} style={placeAt(bed)}>
        {picture}
      </View>
    );
  });
  // The fruits that land last lie at the back.
  heap.reverse();
  return (
    <ReactingTappable box={box} label={LABEL} testID={`basket-${found.length}`} onTap={nudge}>
      {(pressed) => (
        <View style={[StyleSheet.absoluteFill, { transform: [{ scale: pressed ? 0.96 : 1 }] }]}>
          <Drawing art={BASKET_BACK} />
          {heap}
          <Drawing art={BASKET_FRONT} />
        </View>
      )}
    </ReactingTappable>
  );
}
