import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Carried, Drawing, placeAt, useDirector, useLater, usePrompt, useStage, WOBBLE } from '@/kit';

import { drawBox, drawHint } from '../art';
import { layOutPlace, seatInBox } from '../layout';
import { placeLines, totalLines, wordLines } from '../lines';
import { type ModeProps, useRounds } from '../rounds';
import { NUMBERS, supplyFor } from '../rules';
import { Scene } from '../Scene';
import { useStrings } from '../strings';
import { type Heap, makeHeap, THINGS } from '../things';

/** The round ends when the child has stopped for this long with the right number in the box. */
const STOPPED_MS = 1200;

/** Put as many in the box as Bobi asks for, and no more. */
export function Place(props: ModeProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const { speak, effect } = useDirector();
  const later = useLater();
  const { task, taken, turn, celebrating, poses, takenNow, take, finish } = useRounds<Heap, number>(
    props,
    makeHeap,
  );
  const { amount, thing } = task;
  const { things, box } = layOutPlace(stage, supplyFor(amount));
  const wanted = { id: String(amount), picture: drawHint(amount) };
  const prompting = usePrompt(celebrating ? null : { key: turn, say: [placeLines[amount]], wanted });

  function put(place: number): boolean {
    if (celebrating || takenNow().includes(place)) return false;
    const next = NUMBERS.slice(0, amount)[takenNow().length];
    if (next) {
      take(place);
      effect('drop');
      speak(wordLines[next]);
    } else {
      prompting.miss();
    }
    if (takenNow().length === amount) later.after(STOPPED_MS, () => finish(totalLines[amount]));
    return next !== undefined;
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
    </Scene>
  );
}
