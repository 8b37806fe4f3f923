import type { ComponentType, ReactElement } from 'react';

import type { Effect } from '@/kit/sound/library';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { atOrigin, type Box } from '@/utils/geometry';

import type { Place } from '../layout';
import { useGardenStrings } from '../strings';
import { PictureHouse, type PlaceProps, PlayTent, SleepBower, StoryTree } from './places';

const KINDS: Record<Place, { View: ComponentType<PlaceProps>; sound: Effect }> = {
  tent: { View: PlayTent, sound: 'cloth' },
  tree: { View: StoryTree, sound: 'leaves' },
  cinema: { View: PictureHouse, sound: 'curtain' },
  sleep: { View: SleepBower, sound: 'lull' },
};

export const PLACE_SOUNDS: readonly Effect[] = Object.values(KINDS).map(({ sound }) => sound);

type HotspotProps = { readonly place: Place; readonly box: Box; readonly onOpen: () => void };

export function Hotspot({ place, box, onOpen }: HotspotProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const { View, sound } = KINDS[place];
  return (
    <Tappable
      box={box}
      label={t(place)}
      testID={`hotspot-${place}`}
      onDown={() => effect(sound)}
      onTap={onOpen}
    >
      {(pressed) => <View box={atOrigin(box)} touched={pressed} />}
    </Tappable>
  );
}
