import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { useGo } from '../routes';
import { Garden } from './Garden';

const DOORS = { tent: 'PlayTent', tree: 'StoryTree', cinema: 'PictureHouse', sleep: 'Sleep' } as const;

/** Two screens deep, it gives its memory to the game or the book, and is drawn again on the way back. */
export function GardenScreen(): ReactElement | null {
  const go = useGo();
  const depth = useNavigationState(({ index }) => index);
  const buried = useDeferredValue(depth > 1) && depth > 0;
  const garden = useMemo(
    () => (
      <Garden
        onOpen={(place) => go.open(DOORS[place])}
        onGrownUp={() => go.open('Gate', { target: 'Settings' })}
      />
    ),
    [go],
  );
  return buried ? null : garden;
}
