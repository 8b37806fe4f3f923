import { type ReactElement, useMemo } from 'react';

import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { GrownUpCorner } from '../parent-gate/GrownUpCorner';
import { useGo } from '../routes';
import { GardenPlay } from './components/GardenPlay';
import { Hotspot } from './components/Hotspot';
import { Scenery } from './components/Scenery';
import { layOutGarden, PLACES } from './layout';

const DOORS = { tent: 'PlayTent', tree: 'StoryTree', cinema: 'PictureHouse', sleep: 'Sleep' } as const;

export function GardenScreen(): ReactElement {
  const go = useGo();
  const stage = useStage();
  const layout = useMemo(() => layOutGarden(stage), [stage]);
  return (
    <ChildScreen name="garden">
      <Scenery layout={layout} />
      {PLACES.map((place) => (
        <Hotspot key={place} place={place} box={layout[place]} onOpen={() => go.open(DOORS[place])} />
      ))}
      <GardenPlay layout={layout} />
      <GrownUpCorner onHeld={() => go.open('Gate', { target: 'Settings' })} />
    </ChildScreen>
  );
}
