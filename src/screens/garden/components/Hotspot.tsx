import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Effect } from '@/kit/sound/library';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { atOrigin } from '@/utils/geometry';

import { useGo } from '../../routes';
import { footOf, type Place } from '../layout';
import { useGardenStrings } from '../strings';
import { useGarden } from '../useGardenPlay';
import { standingAt } from './layers';
import { PictureHouse, PlayTent, SleepBower, StoryTree } from './places';

const KINDS = {
  tent: { Look: PlayTent, sound: 'cloth', opens: 'PlayTent' },
  tree: { Look: StoryTree, sound: 'leaves', opens: 'StoryTree' },
  cinema: { Look: PictureHouse, sound: 'curtain', opens: 'PictureHouse' },
  sleep: { Look: SleepBower, sound: 'lull', opens: 'Sleep' },
} as const;

export const PLACE_SOUNDS: readonly Effect[] = Object.values(KINDS).map(({ sound }) => sound);

export function Hotspot({ place }: { readonly place: Place }): ReactElement {
  const t = useGardenStrings();
  const go = useGo();
  const { effect } = useDirector();
  const box = useGarden().layout[place];
  const { Look, sound, opens } = KINDS[place];
  return (
    <Tappable
      box={box}
      style={standingAt(footOf(box).y)}
      label={t(place)}
      testID={`hotspot-${place}`}
      onDown={() => effect(sound)}
      onTap={() => go.open(opens)}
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
