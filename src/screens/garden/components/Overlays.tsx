import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Joint, Part, Puppet } from '@/kit/motion/puppet';
import { placeAt } from '@/utils/geometry';

import { overlayLook } from '../art/overlayArt';
import type { Shown } from '../player/state';
import { useGarden, useGardenState } from '../useGardenPlay';
import { ON_THE_GROUND, OVER_ALL, standingAt } from './layers';

const ORIGIN = { x: 0, y: 0 };
const UNDERFOOT: readonly Shown['overlay'][] = ['touchRing', 'ripples'];
const STANDING: readonly Shown['overlay'][] = ['daisy', 'snowman', 'snowSnail'];

const OneOverlay = memo(function OneOverlay({ shown }: { readonly shown: Shown }): ReactElement {
  const { unit } = useGarden().layout;
  const { overlay, at, hand, facing } = shown;
  const flip = facing === 'left' ? -1 : 1;
  const { art, move } = useMemo(
    () => overlayLook(overlay, { x: (flip * (hand.x - at.x)) / unit, y: (hand.y - at.y) / unit }),
    [overlay, at, hand, flip, unit],
  );
  const { x, y, width, height } = art.box;
  const above = STANDING.includes(overlay) ? standingAt(at.y + 16 * unit) : OVER_ALL;
  const layer = UNDERFOOT.includes(overlay) ? ON_THE_GROUND : above;
  return (
    <View style={[placeAt({ ...at, width: 0, height: 0 }), layer, { transform: [{ scaleX: flip }] }]}>
      <Puppet box={{ x: x * unit, y: y * unit, width: width * unit, height: height * unit }} bounds={art.box}>
        <Joint pivot={ORIGIN} move={move}>
          <Part art={art} />
        </Joint>
      </Puppet>
    </View>
  );
});

/** Splashes, bubbles and the like. Each is mounted only while it plays. */
export function Overlays(): ReactElement {
  const shown = useGardenState((state) => state.shown);
  return (
    <>
      {shown.map((one) => (
        <OneOverlay key={one.key} shown={one} />
      ))}
    </>
  );
}
