import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Effect } from '@/kit/sound/library';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { atOrigin, type Box } from '@/utils/geometry';

import type { Place } from '../layout';
import { useGardenStrings } from '../strings';
import { PictureHouse, type PlaceProps, PlayTent, SleepBower, StoryTree } from './places';

const KINDS: Record<Place, { Look: ComponentType<PlaceProps>; sound: Effect }> = {
  tent: { Look: PlayTent, sound: 'cloth' },
  tree: { Look: StoryTree, sound: 'leaves' },
  cinema: { Look: PictureHouse, sound: 'curtain' },
  sleep: { Look: SleepBower, sound: 'lull' },
};

export const PLACE_SOUNDS: readonly Effect[] = Object.values(KINDS).map(({ sound }) => sound);

type HotspotProps = { readonly place: Place; readonly box: Box; readonly onOpen: () => void };

export function Hotspot({ place, box, onOpen }: HotspotProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const { Look, sound } = KINDS[place];
  return (
    <Tappable
      box={box}
      label={t(place)}
      testID={`hotspot-${place}`}
      onDown={() => effect(sound)}
      onTap={onOpen}
    >
      {(pressed) => (
        <View style={[StyleSheet.absoluteFill, pressed && styles.swollen]}>
          <Look box={atOrigin(box)} touched={pressed} />
        </View>
      )}
    </Tappable>
  );
}

// A finger hides a curtain or a moon, so the whole place answers too.
const styles = StyleSheet.create({ swollen: { transformOrigin: 'bottom', transform: [{ scale: 1.06 }] } });
