import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  atOrigin,
  type Box,
  createDeck,
  Drawing,
  type Move,
  Moving,
  placeAt,
  Tappable,
  useGestureHint,
  useLiveState,
  useReduceMotion,
  useShowing,
} from '@/kit';

import { drawBalloon, drawPetals, RUBBER } from '../art';
import { type BalloonColour, blowUp, flightOf, MOST_LANES } from '../rules';
import { useStrings } from '../strings';

const POP: Move = { frames: [{ opacity: 1 }, { scale: 1.18, opacity: 0 }], ms: 140, easing: 'ease-out' };
const FADE: Move = { frames: [{ opacity: 1 }, { opacity: 0 }], ms: 500, easing: 'ease-out' };
const SCATTER: Move = {
  frames: [{ scale: 0.7 }, { scale: 1.25 }, { y: 14, scale: 1.4, opacity: 0 }],
  ms: 800,
  easing: 'ease-out',
};
const NEXT_BALLOON_MS = 1000;

const nextColour = createDeck(Object.keys(RUBBER) as BalloonColour[], Math.random);

type LaneProps = {
  readonly index: number;
  readonly lane: Box;
  /** The paw taps this lane's balloon for an idle child. */
  readonly hints: boolean;
  readonly onPop: (colour: BalloonColour) => void;
};

/** One balloon after another. A missed one simply fades, and the next comes just the same. */
export function Lane({ index, lane, hints, onPop }: LaneProps): ReactElement {
  const t = useStrings();
  const calm = useReduceMotion();
  const showing = useShowing();
  const [balloon, setBalloon] = useState(() => blowUp(index + 1, nextColour(), Math.random));
  const [lastPopped, setLastPopped, poppedNow] = useLiveState<number | undefined>(() => undefined);
  const { number, colour, lifeMs } = balloon;
  const popped = lastPopped === number;
  const { box, move } = flightOf(balloon, lane, calm);

  const replace = useLatestCallback(() => setBalloon(blowUp(number + MOST_LANES, nextColour(), Math.random)));
  useEffect(() => {
    if (!showing) return;
    const timer = setTimeout(replace, popped ? NEXT_BALLOON_MS : lifeMs);
    return () => clearTimeout(timer);
    // A new size or a change of reduce motion starts the flight again, and the wait with it.
  }, [showing, number, popped, lifeMs, calm, box.y, replace]);

  const pop = (): void => {
    // A stroke can enter twice before React has drawn the first pop.
    if (poppedNow() === number) return;
    setLastPopped(number);
    onPop(colour);
  };
  const gone = calm ? FADE : POP;
  const skin = { ...atOrigin(box), height: box.width * 1.15 };
  const paw = useGestureHint({ gesture: hints && !popped && { tap: skin } });
  return (
    <Moving key={number} box={box} move={move}>
      <Tappable
        box={skin}
        label={t(colour)}
        testID={`balloon-${number}`}
        enabled={!popped}
        onDown={pop}
        onEnter={pop}
      >
        {() => (
          <View style={placeAt(atOrigin(box))}>
            <Moving move={popped ? gone : undefined}>
              <Drawing art={drawBalloon(colour)} />
            </Moving>
          </View>
        )}
      </Tappable>
      {popped && !calm && (
        <Moving box={skin} move={SCATTER} testID="petals">
          <Drawing art={drawPetals(colour)} />
        </Moving>
      )}
      {paw}
    </Moving>
  );
}
