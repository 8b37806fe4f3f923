import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import {
  Carried,
  Drawing,
  GestureHint,
  placeAt,
  useDirector,
  useLater,
  usePrompt,
  useStage,
  WOBBLE,
} from '@/kit';

import { drawBox, drawHint } from '../art';
import { layOutPlace, seatInBox } from '../layout';
import { placeLines, totalLines, wordLines } from '../lines';
import { type ModeProps, useRounds } from '../rounds';
import { NUMBERS, supplyFor } from '../rules';
import { Scene } from '../Scene';
import { useStrings } from '../strings';
import { type Heap, makeHeap, THINGS } from '../things';

/** With the right number in the box, the round ends after this long, or as soon as a spare is touched. */
const STOPPED_MS = 1200;

/** Put as many in the box as Bobi asks for, and no more. */
export function Place({ reach }: ModeProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const { speak, effect } = useDirector();
  const later = useLater();
  const { task, taken, turn, poses, takenNow, take, finish } = useRounds<Heap, number>(reach, makeHeap);
  const { amount, thing } = task;
  const { things, box } = layOutPlace(stage, supplyFor(amount));
  const wanted = { id: String(amount), picture: drawHint(amount) };
  const full = taken.length === amount;
  const from = !full && things.find((_, place) => !taken.includes(place));
  const prompting = usePrompt(full ? null : { key: turn, say: [placeLines[amount]], wanted });
  const endedTurn = useRef(-1);

  function end(): void {
    if (endedTurn.current === turn) return;
    endedTurn.current = turn;
    finish(totalLines[amount]);
  }

  function put(place: number): boolean {
    if (takenNow().includes(place)) return true;
    const next = NUMBERS.slice(0, amount)[takenNow().length];
    if (!next) {
      end();
      return false;
    }
    take(place);
    effect('drop');
    speak(wordLines[next]);
    if (next === amount) later.after(STOPPED_MS, end);
    return true;
  }

  return (
    <Scene turn={turn} {...prompting.guides} {...poses}>
      <View testID={`box-${taken.length}-of-${amount}`} style={placeAt(box)}>
        <Drawing art={drawBox(amount)} />
      </View>
      {things.map((waiting, place) => (
        <Carried
          key={place}
          box={waiting}
          picture={THINGS[thing]}
          label={t(thing)}
          testID={`thing-${place + 1}`}
          places={[box]}
          seat={taken.includes(place) ? seatInBox(box, taken.indexOf(place), amount) : undefined}
          onTap={() => (put(place) ? undefined : WOBBLE)}
          onDrop={() => put(place)}
        />
      ))}
      <GestureHint gesture={from && { drag: from, to: box }} firstVisit="numbers-place" />
    </Scene>
  );
}
