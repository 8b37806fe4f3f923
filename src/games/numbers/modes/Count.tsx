import type { ReactElement } from 'react';

import {
  atOrigin,
  Drawing,
  GestureHint,
  HOP,
  type Move,
  ReactingTappable,
  Tile,
  useDirector,
  usePrompt,
  useStage,
} from '@/kit';

import { drawCard, MODE_PICTURES } from '../art';
import { badgeOn, layOutTiles } from '../layout';
import { lines, totalLines, wordLines } from '../lines';
import { type ModeProps, useRounds } from '../rounds';
import { NUMBERS } from '../rules';
import { Scene } from '../Scene';
import { useStrings } from '../strings';
import { type Heap, makeHeap, THINGS } from '../things';

const HINT = { id: 'count', picture: MODE_PICTURES.count };

/** Touch each thing once, in any order, and hear the next number. */
export function Count({ reach }: ModeProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const { speak, effect } = useDirector();
  const { task, taken, turn, poses, takenNow, take, finish } = useRounds<Heap, number>(reach, makeHeap);
  const { amount, thing } = task;
  const tiles = layOutTiles(stage, amount);
  const uncounted = tiles.find((_, place) => !taken.includes(place));
  const prompting = usePrompt(taken.length < amount ? { key: turn, say: [lines.count], wanted: HINT } : null);

  function count(place: number): Move | undefined {
    const next = NUMBERS[takenNow().length];
    if (!next || takenNow().includes(place)) return undefined;
    take(place);
    effect('tap');
    speak(wordLines[next]);
    if (next === amount) finish(totalLines[amount]);
    return HOP;
  }

  return (
    <Scene turn={turn} {...prompting.guides} {...poses}>
      {tiles.map((box, place) => {
        const countedAs = NUMBERS[taken.indexOf(place)];
        return (
          <ReactingTappable
            key={place}
            box={box}
            label={countedAs ? wordLines[countedAs] : t(thing)}
            testID={`thing-${place + 1}`}
            onTap={() => count(place)}
          >
            {(pressed) => (
              <>
                <Tile
                  size={box}
                  family={countedAs ? 'green' : 'orange'}
                  picture={THINGS[thing]}
                  pressed={pressed}
                  outlined={countedAs !== undefined}
                />
                {countedAs && <Drawing art={drawCard(countedAs)} box={badgeOn(atOrigin(box))} />}
              </>
            )}
          </ReactingTappable>
        );
      })}
      <GestureHint gesture={uncounted && { tap: uncounted }} />
    </Scene>
  );
}
