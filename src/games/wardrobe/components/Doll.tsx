import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrossFade, type Art, type Box, Joint, Part, Puppet, useReduceMotion } from '@/kit';

import { DOLL_BOUNDS, EYE_LEVEL, HIP, NECK, SHOULDER } from '../art/body';
import { DOLL, piecesOf } from '../art/pieces';
import { BLINK, type Reaction } from '../reactions';
import { CATEGORIES, type Worn } from '../rules';

const CHANGE_MS = 220;
const CALM_CHANGE_MS = 700;
const TURN_MS = 380;
const REST = {};
const EYES = { x: 0, y: EYE_LEVEL };
const LEFT_SHOULDER = { ...SHOULDER, x: -SHOULDER.x };

function Garment({ art: { box, markup } }: { readonly art: Art }): ReactElement {
  return (
    <CrossFade value={markup} ms={useReduceMotion() ? CALM_CHANGE_MS : CHANGE_MS}>
      {(shown) => (shown ? <Part art={{ box, markup: shown }} /> : null)}
    </CrossFade>
  );
}

type DollProps = {
  readonly box: Box;
  readonly worn: Worn;
  readonly pressed: boolean;
  readonly reaction?: Reaction;
};

/** Layered from back to front: boots go over trouser legs, a hood behind her hair, and sleeves on her arms. */
export function Doll({ box, worn, pressed, reaction = {} }: DollProps): ReactElement {
  const pieces = piecesOf(worn);
  const leg = (side: 'left' | 'right'): ReactElement => (
    <>
      <Part art={DOLL.legs[side]} />
      <Garment art={pieces.trousers[side]} />
      <Garment art={pieces.shoes[side]} />
    </>
  );
  const arm = (side: 'left' | 'right'): ReactElement => (
    <>
      <Part art={DOLL.arms[side]} />
      <Garment art={pieces.sleeves[side]} />
    </>
  );

  return (
    <Puppet box={box} bounds={DOLL_BOUNDS}>
      <Garment art={pieces.wings} />
      <Joint pivot={NECK} to={reaction.head ?? REST} ms={TURN_MS}>
        <Garment art={pieces.hood} />
      </Joint>
      {leg('left')}
      <Joint pivot={HIP} move={reaction.foot}>
        {leg('right')}
      </Joint>
      <Part art={DOLL.trunk} />
      <Garment art={pieces.body} />
      <Joint pivot={NECK} to={reaction.head ?? REST} ms={TURN_MS}>
        <Part art={DOLL.face} />
        <Joint pivot={EYES} to={reaction.eyes ?? REST} move={reaction.eyes ? undefined : BLINK}>
          <Part art={pressed ? DOLL.smilingEyes : DOLL.eyes} />
        </Joint>
        <Garment art={pieces.hat} />
        <Garment art={pieces.glasses} />
      </Joint>
      <Joint pivot={LEFT_SHOULDER} to={reaction.leftArm ?? REST} ms={TURN_MS}>
        {arm('left')}
      </Joint>
      <Joint pivot={SHOULDER} to={reaction.rightArm ?? REST} ms={TURN_MS}>
        <Joint pivot={SHOULDER} move={reaction.hand}>
          {arm('right')}
        </Joint>
      </Joint>
      {CATEGORIES.map((category) => (
        <View key={category} testID={`worn-${category}-${worn[category]}`} style={StyleSheet.absoluteFill} />
      ))}
    </Puppet>
  );
}
