import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Box, boxAround, Drawing, Moving, placeAt, useButtonRole } from '@/kit';

import { drawKey, drawNote } from '../art';
import type { KEYS } from '../keys';
import { useStrings } from '../strings';

type KeyProps = {
  readonly number: number;
  readonly sound: (typeof KEYS)[number];
  readonly box: Box;
  readonly down: boolean;
  /** For a screen reader; fingers go through the keyboard. */
  readonly onPress: () => void;
};

export function Key({ number, sound, box, down, onPress }: KeyProps): ReactElement {
  const t = useStrings();
  const button = useButtonRole(t(sound.note), onPress, down);
  const [played, setPlayed] = useState(false);
  if (down && !played) setPlayed(true);
  const { width, height } = box;
  const note = boxAround(
    height > width ? { x: width / 2, y: height * 0.52 } : { x: width * 0.78, y: height / 2 },
    Math.min(width, height) * 0.72,
  );
  return (
    <View testID={`key-${number}`} style={placeAt(box)} {...button}>
      <Drawing art={drawKey(box, sound, down)} />
      {/* The note lingers, so that quick playing never flashes. */}
      {played && (
        <Moving box={note} to={{ opacity: down ? 1 : 0 }} ms={down ? 40 : 900}>
          <Drawing art={drawNote(sound.deep)} />
        </Moving>
      )}
    </View>
  );
}
