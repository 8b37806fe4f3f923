import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { atOrigin, type Box, placeAt } from '@/utils/geometry';

import type { Move } from '../motion/moves';
import { Joint, Part, Puppet } from '../motion/puppet';
import { useReduceMotion } from '../motion/reduceMotion';
import { useShowing } from '../screen/showing';
import type { Speaker } from '../voice/line';
import { Jointed } from './Jointed';
import type { Facing } from './poses';
import { type Extras, flatten, type Posture } from './rig';
import { useGaze } from './useGaze';
import { useSpeaker } from './useSpeaker';

const FADE_MS = 260;
/** A guide who is moving changes posture almost at a cut, or two heads would show as he runs off. */
const CUT_MS = 70;
// One of the two is always solid, so the ground never shows through.
const FADE_IN: Move = { frames: [{ opacity: 0 }, { opacity: 1, at: 0.5 }, { opacity: 1 }], ms: FADE_MS };
const FADE_OUT: Move = { frames: [{ opacity: 1 }, { opacity: 1, at: 0.5 }, { opacity: 0 }], ms: FADE_MS };

/** A guide opens as one flat drawing, gets its joints once the screen has painted, and then may move. */
const WAKING = { flat: { next: 'jointed', ms: 150 }, jointed: { next: 'awake', ms: 40 } } as const;

type Wakefulness = keyof typeof WAKING | 'awake';

/** On a covered screen it goes flat again, once out of sight, and frees some sixty views. */
const DOZING = { next: 'flat', ms: 500 } as const;

function useWaking(wanted: boolean): Wakefulness {
  const [stage, setStage] = useState<Wakefulness>('flat');
  useEffect(() => {
    const step = wanted ? stage !== 'awake' && WAKING[stage] : stage !== 'flat' && DOZING;
    if (!step) return;
    const timer = setTimeout(() => setStage(step.next), step.ms);
    return () => clearTimeout(timer);
  }, [wanted, stage]);
  return stage;
}

/** A screen renders on every touch, and twenty joints need not render with it. */
const SteadyJointed = memo(Jointed);

type Layer = { readonly key: number; readonly posture: Posture; readonly flip: number };
type Layers = { readonly shown: Layer; readonly leaving?: Layer };

/** The posture on show, and the one fading from under it when joints cannot ease between them. */
function useLayers(posture: Posture, flip: number, eases: boolean, waits: boolean): Layers {
  const [layers, setLayers] = useState<Layers>({ shown: { key: 0, posture, flip } });
  const { shown, leaving } = layers;
  if ((shown.posture !== posture || shown.flip !== flip) && !waits) {
    setLayers(
      eases && shown.posture.frame === posture.frame && shown.flip === flip
        ? { leaving, shown: { ...shown, posture } }
        : { leaving: shown, shown: { key: shown.key + 1, posture, flip } },
    );
  }
  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setLayers((now) => ({ shown: now.shown })), FADE_MS + 60);
    return () => clearTimeout(timer);
  }, [leaving]);
  return layers;
}

export type GuideProps = {
  /** The resting box. The guide is made as large as fits, centred. */
  readonly box: Box;
  readonly facing?: Facing;
  /** Stops all motion of the guide's own. A change of pose still cross-fades. */
  readonly still?: boolean;
};

type Character = { readonly speaker: Speaker; readonly bounds: Box; readonly pace: number };

export function Guide(
  props: GuideProps & Extras & { readonly character: Character; readonly posture: Posture },
): ReactElement {
  const { box, facing = 'right', still = false, character, posture, scarf, carrying } = props;
  const view = useRef<View>(null);
  const showing = useShowing();
  const calm = useReduceMotion() || still;
  const lively = showing && !calm;
  const stage = useWaking(lively);
  const jointed = !calm && stage !== 'flat';
  const { shown, leaving } = useLayers(
    posture,
    facing === 'right' ? 1 : -1,
    jointed,
    lively && stage !== 'awake',
  );
  const speaking = useSpeaker() === character.speaker && !still;
  const gaze = useGaze(view, lively && shown.posture.face.eyes === 'open');

  const drawLayer = (layer: Layer, fade?: Move): ReactElement => (
    <Joint
      key={layer.key}
      to={{ scaleX: layer.flip }}
      move={fade && jointed ? { ...fade, ms: CUT_MS } : fade}
    >
      {jointed ? (
        <SteadyJointed
          posture={layer.posture}
          scarf={scarf}
          carrying={carrying}
          speaking={speaking}
          swinging={showing && stage === 'awake'}
          gaze={gaze}
          flip={layer.flip}
          pace={character.pace}
        />
      ) : (
        <Part art={flatten(layer.posture, { scarf, carrying }, speaking)} />
      )}
    </Joint>
  );

  return (
    <View ref={view} collapsable={false} style={[placeAt(box), styles.untouchable]}>
      {/* A new size starts afresh, or the joints would ease to their new places and come apart on the way. */}
      <Puppet key={Math.round(box.width + box.height)} box={atOrigin(box)} bounds={character.bounds}>
        {leaving && showing ? [drawLayer(leaving, FADE_OUT), drawLayer(shown, FADE_IN)] : [drawLayer(shown)]}
      </Puppet>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
