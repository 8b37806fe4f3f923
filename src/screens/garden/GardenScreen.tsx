import type { ReactElement } from 'react';

import { useGo } from '../routes';
import { Garden } from './Garden';

const DOORS = { tent: 'PlayTent', tree: 'StoryTree', cinema: 'PictureHouse', sleep: 'Sleep' } as const;

export function GardenScreen(): ReactElement {
  const go = useGo();
  return (
    <Garden
      onOpen={(place) => go.open(DOORS[place])}
      onGrownUp={() => go.open('Gate', { target: 'Settings' })}
    />
  );
}
