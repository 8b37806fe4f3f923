import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { Drawing, type Finger, placeAt, useDirector, useTouchTarget, useWarmed } from '@/kit';

import { drawSharps } from '../art';
import { KEYS, NOTES } from '../keys';
import type { PianoLayout } from '../layout';
import { keyUnder } from '../rules';
import { Key } from './Key';

type KeyboardProps = { readonly layout: PianoLayout; readonly onNote: () => void };

/** One surface for all the keys, so that a finger can slide from one to the next. */
export function Keyboard({ layout: { keyboard, keys }, onNote }: KeyboardProps): ReactElement {
  const { effect } = useDirector();
  // Several fingers can land between two renders.
  const keyOfFinger = useRef(new Map<number, number | undefined>());
  const [down, setDown] = useState<readonly (number | undefined)[]>([]);
  useWarmed(NOTES);

  const play = (key: number): void => {
    const note = NOTES[key];
    if (note) effect(note);
    onNote();
  };
  const hold = (finger: number, key: number | undefined): void => {
    if (keyOfFinger.current.get(finger) === key) return;
    if (key !== undefined) play(key);
    keyOfFinger.current.set(finger, key);
    setDown([...keyOfFinger.current.values()]);
  };
  const follow = ({ id, at }: Finger): void => hold(id, keyUnder(at, keys, keyOfFinger.current.get(id)));
  const view = useTouchTarget({
    onDown: follow,
    onEnter: follow,
    onMove: follow,
    onEnd({ id }) {
      hold(id, undefined);
      keyOfFinger.current.delete(id);
    },
  });
  const [first = keyboard] = keys;

  return (
    <>
      <View ref={view} collapsable={false} style={placeAt(keyboard)} />
      {KEYS.map((sound, index) => (
        <Key
          key={sound.note}
          number={index + 1}
          sound={sound}
          box={keys[index] ?? first}
          down={down.includes(index)}
          onPress={() => play(index)}
        />
      ))}
      {first.height > first.width && <Drawing art={drawSharps(keyboard, first)} box={keyboard} />}
    </>
  );
}
