import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box } from '@/utils/geometry';

import { CrossFade } from '../motion/CrossFade';
import { Part, Puppet } from '../motion/puppet';
import { useReduceMotion } from '../motion/reduceMotion';
import type { Character } from './character';
import { Jointed } from './Jointed';
import type { Facing } from './poses';
import { type Extras, flatten, type Posture } from './rig';
import { useGaze } from './useGaze';
import { useSpeaking } from './useSpeaking';

const FADE_MS = 260;
/** A guide who is moving changes posture almost at a cut, or two heads would show as he runs off. */
const CUT_MS = 100;
/** Just over the gap between a menu's names, so that a guide's hand does not drop and rise again for each. */
const PAUSE_MS = 600;

export type GuideProps = {
  /** The resting box. The guide is made as large as fits, centred. */
  readonly box: Box;
  readonly facing?: Facing;
  /** Stops all motion of the guide's own. A change of pose still cross-fades. */
  readonly still?: boolean;
  /** A guide under a finger ducks a little, with both feet still on the ground. */
  readonly pressed?: boolean;
};

type Look = { readonly posture: Posture; readonly facing: Facing; readonly extras: Extras };

type Props = GuideProps & Extras & { readonly character: Character; readonly posture?: Posture };

type FlatProps = { readonly character: Character; readonly look: Look; readonly still: boolean };

function Flat({ character, look, still }: FlatProps): ReactElement {
  const speaking = useSpeaking(character.speaker) && !still;
  return <Part art={flatten(look.posture, look.extras, speaking)} />;
}

function GuideView(props: Props): ReactElement {
  const { box, facing = 'right', still = false, character, scarf, outfit, carrying, hat } = props;
  const view = useRef<View>(null);
  const flat = useReduceMotion() || still;
  const talking = useSpeaking(character.speaker, PAUSE_MS);
  const posture = props.posture ?? (talking ? character.talking : character.resting);
  const gaze = useGaze(view, !flat && posture.face.eyes === 'open' ? facing : null);
  const extras = useMemo(() => ({ scarf, outfit, carrying, hat }), [scarf, outfit, carrying, hat]);
  const look = useMemo(() => ({ posture, facing, extras }), [posture, facing, extras]);

  const canEase = (from: Look, to: Look): boolean =>
    from.facing === to.facing &&
    (flat ? from.posture === to.posture : from.posture.frame === to.posture.frame);

  function draw(shown: Look): ReactElement {
    const figure = flat ? (
      <Flat character={character} look={shown} still={still} />
    ) : (
      <Jointed character={character} posture={shown.posture} extras={shown.extras} gaze={gaze} />
    );
    return shown.facing === 'left' ? <View style={styles.mirrored}>{figure}</View> : figure;
  }

  return (
    <Puppet ref={view} box={box} bounds={character.bounds} style={props.pressed && styles.ducked}>
      {/* A new size starts afresh, or the joints would ease to their new places and come apart on the way. */}
      <CrossFade
        key={Math.round(box.width + box.height)}
        value={look}
        same={canEase}
        ms={flat ? FADE_MS : CUT_MS}
      >
        {draw}
      </CrossFade>
    </Puppet>
  );
}

/** A screen renders on every touch, and its guides need not render with it. */
export const Guide = memo(GuideView, isEqual);

const styles = StyleSheet.create({
  mirrored: { ...StyleSheet.absoluteFill, transform: [{ scaleX: -1 }] },
  ducked: { transformOrigin: 'bottom', transform: [{ scaleY: 0.95 }] },
});
