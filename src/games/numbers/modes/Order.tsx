import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Carried, Drawing, GestureHint, placeAt, useDirector, usePrompt, useStage, WOBBLE } from '@/kit';

import { drawCard, drawNumeral, SLOT } from '../art';
import { layOutOrder } from '../layout';
import { findLines, lines, wordLines } from '../lines';
import { type ModeProps, useRounds } from '../rounds';
import { type Amount, fitsRun, makeRun, nextInRun, type Run } from '../rules';
import { Scene } from '../Scene';

/** Put three to five numerals in a row, smallest first. */
export function Order({ reach, onRoundDone }: ModeProps): ReactElement {
  const stage = useStage();
  const { speak, effect } = useDirector();
  const rounds = useRounds<Run, Amount>(reach, (most, last) => makeRun(most, last, Math.random));
  const { task: run, taken, turn, poses, takenNow, take, finish } = rounds;
  const { cards, slots } = layOutOrder(stage, run.inOrder.length);
  const next = nextInRun(run, taken);
  const from = next && cards[run.jumbled.indexOf(next)];
  const to = next && slots[run.inOrder.indexOf(next)];
  const misses = useRef(0);
  const prompting = usePrompt(
    next
      ? {
          key: next,
          say: next === run.inOrder[0] ? [lines.order, findLines[next]] : [lines.next],
          wanted: { id: String(next), picture: drawNumeral(next) },
        }
      : null,
  );

  function put(amount: Amount, slot?: number): boolean {
    if (takenNow().includes(amount)) return true;
    if (!fitsRun(run, takenNow(), amount, slot)) {
      misses.current++;
      prompting.miss();
      return false;
    }
    take(amount);
    effect('drop');
    speak(wordLines[amount]);
    if (nextInRun(run, takenNow())) return true;
    onRoundDone(misses.current);
    misses.current = 0;
    finish();
    return true;
  }

  return (
    <Scene turn={turn} {...prompting.guides} {...poses}>
      {slots.map((slot, place) => (
        <View key={place} testID={`slot-${place + 1}`} style={placeAt(slot)}>
          <Drawing art={SLOT} />
        </View>
      ))}
      {cards.map((box, place) => {
        const amount = run.jumbled[place];
        return (
          amount && (
            <Carried
              key={amount}
              box={box}
              picture={drawCard(amount)}
              label={wordLines[amount]}
              testID={`numeral-${amount}`}
              places={slots}
              seat={taken.includes(amount) ? slots[run.inOrder.indexOf(amount)] : undefined}
              onTap={() => (put(amount) ? undefined : WOBBLE)}
              onDrop={(slot) => put(amount, slot)}
            />
          )
        );
      })}
      <GestureHint gesture={from && to && { drag: from, to }} firstVisit="numbers-order" />
    </Scene>
  );
}
