import { type ComponentType, type ReactElement, useState } from 'react';

import { useLater } from '@/kit/screen/useLater';
import type { Effect } from '@/kit/sound/library';
import { useDirector } from '@/kit/sound/useDirector';
import { Tappable } from '@/kit/touch/Tappable';
import { atOrigin, type Box } from '@/utils/geometry';

import type { Plaything } from '../layout';
import { useGardenStrings } from '../strings';
import { Bird, Flower, type PlaythingProps, Puddle, Snail } from './playthings';

const KINDS: Record<Plaything, { View: ComponentType<PlaythingProps>; sound: Effect; awakeMs: number }> = {
  flower: { View: Flower, sound: 'bloom', awakeMs: 6000 },
  snail: { View: Snail, sound: 'peep', awakeMs: 5000 },
  bird: { View: Bird, sound: 'bird', awakeMs: 2200 },
  puddle: { View: Puddle, sound: 'ripple', awakeMs: 2600 },
};

export const PROP_SOUNDS: readonly Effect[] = Object.values(KINDS).map(({ sound }) => sound);

type PropProps = { readonly name: Plaything; readonly box: Box; readonly onPlay: () => void };

/** A thing to play with. It always answers the same way, and goes back to rest by itself. */
export function Prop({ name, box, onPlay }: PropProps): ReactElement {
  const t = useGardenStrings();
  const { effect } = useDirector();
  const [touches, setTouches] = useState(0);
  const rest = useLater();
  const { View, sound, awakeMs } = KINDS[name];
  const play = (): void => {
    effect(sound);
    setTouches((count) => count + 1);
    rest.after(awakeMs, () => setTouches(0));
    onPlay();
  };
  return (
    <Tappable box={box} label={t(name)} testID={`prop-${name}`} onDown={play}>
      <View box={atOrigin(box)} touches={touches} />
    </Tappable>
  );
}
