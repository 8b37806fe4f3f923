import { createElement, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  atOrigin,
  type Box,
  CrossFade,
  Drawing,
  group,
  Moving,
  placeAt,
  type Point,
  type Size,
  useReduceMotion,
} from '@/kit';

import { DOLL_BOUNDS, EYE_LEVEL, HIP, NECK, SHOULDER } from '../art/body';
import { LAYER_BOUNDS, layersOf } from '../art/doll';
import { eyes } from '../art/heads';
import { onDoll } from '../layout';
import type { DollId, Outfit } from '../outfit';
import { BLINK, type DollJoint, type Reaction } from '../reactions';

const CHANGE_MS = 300;
/** Under reduce motion no flight or sweep leads up to a change, so the fade is longer. */
const CALM_CHANGE_MS = 700;
const TURN_MS = 380;
const REST = {};

const PIVOTS: Readonly<Record<DollJoint, Point>> = {
  head: NECK,
  eyes: { x: 0, y: EYE_LEVEL },
  leftArm: { ...SHOULDER, x: -SHOULDER.x },
  rightArm: SHOULDER,
  leftLeg: { ...HIP, x: -HIP.x },
  rightLeg: HIP,
};

type LayerProps = {
  readonly doll: Box;
  readonly bounds: Box;
  readonly markup: string;
  /** Draws its mirror image, on the left. */
  readonly left?: boolean;
  /** The first names the drawing, and any others name views that hold only it. One that is fading away has none. */
  readonly handles?: readonly string[];
};

function Layer({ doll, bounds, markup, left, handles = [] }: LayerProps): ReactElement {
  const own = left ? { ...bounds, x: -bounds.x - bounds.width } : bounds;
  const box = onDoll(doll, own);
  function draw(shown: string): ReactElement | null {
    if (!shown) return null;
    const drawn = { box: own, markup: left ? group('scale(-1 1)', shown) : shown };
    const [name, outer, inner] = shown === markup ? handles : [];
    if (handles.length <= 1) return <Drawing art={drawn} box={box} testID={name} />;
    return (
      <View testID={outer} style={placeAt(box)}>
        <View testID={inner} style={StyleSheet.absoluteFill}>
          <Drawing art={drawn} testID={name} />
        </View>
      </View>
    );
  }
  return (
    <CrossFade value={markup} ms={useReduceMotion() ? CALM_CHANGE_MS : CHANGE_MS}>
      {draw}
    </CrossFade>
  );
}

type DollProps = {
  /** Of the same shape as `DOLL_BOUNDS`. The doll fills its parent, which is this size. */
  readonly size: Size;
  readonly doll: DollId;
  readonly outfit: Outfit;
  readonly pressed: boolean;
  readonly reaction?: Reaction;
};

/** Boots go over trouser legs, arms come from behind the body, and a hood lies behind the hair. */
export function Doll({ size, doll, outfit, pressed, reaction = {} }: DollProps): ReactElement {
  const layers = useMemo(() => layersOf(doll, outfit), [doll, outfit]);
  const { clothes, shoes, glasses } = outfit;
  const box = atOrigin(size);
  const look = reaction.eyes ?? (pressed ? 'smiling' : 'open');
  const blinks = look === 'open' && !reaction.hold?.eyes;

  const layer = (name: keyof typeof layers, handles?: string[], left?: boolean): ReactElement => (
    <Layer doll={box} bounds={LAYER_BOUNDS[name]} markup={layers[name]} handles={handles} left={left} />
  );
  const joint = (name: DollJoint, ...children: ReactNode[]): ReactElement =>
    createElement(
      Moving,
      {
        unit: size.height / DOLL_BOUNDS.height,
        pivot: onDoll(box, { ...PIVOTS[name], width: 0, height: 0 }),
        to: reaction.hold?.[name] ?? REST,
        move: name === 'eyes' && blinks ? BLINK : reaction.moves?.[name],
        ms: TURN_MS,
      },
      ...children,
    );

  return (
    <>
      {layer('back')}
      {joint('leftLeg', layer('leg', [], true), layer('shoe', [`colour-shoes-${shoes.colour}`], true))}
      {joint('rightLeg', layer('leg'), layer('shoe', [`worn-shoes-${shoes.item}`]))}
      {joint('leftArm', layer('arm', [], true))}
      {joint('rightArm', layer('arm'))}
      {layer('body', [
        `worn-clothes-${clothes.item}`,
        `colour-clothes-${clothes.colour}`,
        `pattern-${clothes.pattern}`,
      ])}
      {joint(
        'head',
        layer('head', [`head-${doll}`]),
        joint(
          'eyes',
          <Drawing
            art={{ box: LAYER_BOUNDS.eyes, markup: eyes(doll, look) }}
            box={onDoll(box, LAYER_BOUNDS.eyes)}
            testID={glasses.item === 'no-glasses' ? 'worn-glasses-no-glasses' : undefined}
          />,
        ),
        layer('glasses', [`worn-glasses-${glasses.item}`, `colour-glasses-${glasses.colour}`]),
      )}
    </>
  );
}
