import { type ReactElement, useMemo } from 'react';

import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useStage } from '@/kit/screen/stage';

import { GrownUpCorner } from '../parent-gate/GrownUpCorner';
import { GardenPlay } from './components/GardenPlay';
import { Hotspot } from './components/Hotspot';
import { Scenery } from './components/Scenery';
import { layOutGarden, type Place, PLACES } from './layout';

/** The launch picture leaves both out. */
type GardenProps = { readonly onOpen?: (place: Place) => void; readonly onGrownUp?: () => void };

export function Garden({ onOpen, onGrownUp }: GardenProps): ReactElement {
  const stage = useStage();
  const layout = useMemo(() => layOutGarden(stage), [stage]);
  return (
    <ChildScreen name="garden">
      <Scenery layout={layout} />
      {PLACES.map((place) => (
        <Hotspot key={place} place={place} box={layout[place]} onOpen={() => onOpen?.(place)} />
      ))}
      <GardenPlay layout={layout} />
      <GrownUpCorner onHeld={() => onGrownUp?.()} />
    </ChildScreen>
  );
}
