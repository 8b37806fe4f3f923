import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Art, type Box, Joint, Part, Puppet, useReduceMotion } from '@/kit';

import { DOLL_BOUNDS, EYE_LEVEL, HIP, NECK, SHOULDER } from '../art/body';
import { DOLL, type Pieces, piecesOf } from '../art/pieces';
import { BLINK, type Reaction } from '../reactions';
import { CATEGORIES, type Category, type Outfit } from '../rules';
import { Changing } from './Changing';

const CHANGE_MS = 220;
const CALM_CHANGE_MS = 700;
const EYES = { x: 0, y: EYE_LEVEL };
const LEFT_SHOULDER = { ...SHOULDER, x: -SHOULDER.x };

type DollProps = {
  readonly box: Box;
  readonly outfit: Outfit;
  readonly pressed: boolean;
  readonly reaction?: Reaction;
};

/** Layered from back to front: boots go over trouser legs, a hood behind her hair, and sleeves on her arms. */
export function Doll({ box, outfit, pressed, reaction = {} }: DollProps): ReactElement {
  const ms = useReduceMotion() ? CALM_CHANGE_MS : CHANGE_MS;
  const wear = (category: Category, piece: (pieces: Pieces) => Art): ReactElement => (
    <Changing value={outfit[category]} ms={ms}>
      {(item) => <Part art={piece(piecesOf({ ...outfit, [category]: item }))} />}
    </Changing>
  );
  const leg = (side: 'left' | 'right'): ReactElement => (
    <>
      <Part art={DOLL.legs[side]} />
      {wear('clothes', ({ trousers }) => trousers[side])}
      {wear('shoes', ({ shoes }) => shoes[side])}
    </>
  );
  const arm = (side: 'left' | 'right'): ReactElement => (
    <>
      <Part art={DOLL.arms[side]} />
      {wear('clothes', ({ sleeves }) => sleeves[side])}
    </>
  );

  return (
    <Puppet box={box} bounds={DOLL_BOUNDS}>
      <Joint pivot={NECK} move={reaction.head}>
        {wear('clothes', ({ behind }) => behind)}
      </Joint>
      {leg('left')}
      <Joint pivot={HIP} move={reaction.rightLeg}>
        {leg('right')}
      </Joint>
      <Part art={DOLL.trunk} />
      {wear('clothes', ({ body }) => body)}
      <Joint pivot={NECK} move={reaction.head}>
        <Part art={DOLL.face} />
        <Joint pivot={EYES} move={reaction.eyes ?? BLINK}>
          <Part art={pressed ? DOLL.smilingEyes : DOLL.eyes} />
        </Joint>
        {wear('clothes', ({ hat }) => hat)}
        {wear('glasses', ({ glasses }) => glasses)}
      </Joint>
      <Joint pivot={LEFT_SHOULDER} move={reaction.leftArm}>
        {arm('left')}
      </Joint>
      <Joint pivot={SHOULDER} move={reaction.rightArm}>
        {arm('right')}
      </Joint>
      {CATEGORIES.map((category) => (
        <View
          key={category}
          testID={`worn-${category}-${outfit[category]}`}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </Puppet>
  );
}
