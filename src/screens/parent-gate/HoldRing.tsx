import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { COLORS } from '@/constants/colors';
import type { Frame, Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { HOLD_MS } from '@/services/gate/hold';
import { art, dot, shape } from '@/utils/art';
import { placeAt, type Size } from '@/utils/geometry';

const DISC = art([-40, -40, 80, 80], dot(0, 0, 35, COLORS.card, 0.6));
const RIGHT_HALF = art(
  [-40, -40, 80, 80],
  shape('M0 -32A32 32 0 0 1 0 32V28A28 28 0 0 0 0 -28Z', COLORS.quietInk),
);

/** It shows progress, so it runs under reduce motion too. */
function turning(...frames: Frame[]): Move {
  return { frames, calmFrames: frames, ms: HOLD_MS, easing: 'linear' };
}

const TURNS = [
  turning({ rotate: 0 }, { rotate: 0 }, { rotate: 180 }),
  turning({ rotate: -180 }, { rotate: 0 }, { rotate: 0 }),
];

/** Closes over the length of a hold: half a ring turns into view on the right, then another on the left. */
export function HoldRing({ size: { width, height } }: { readonly size: Size }): ReactElement {
  return (
    <>
      <Drawing art={DISC} />
      {TURNS.map((move, side) => {
        const x = (side * width) / 2;
        return (
          <View key={side} style={[placeAt({ x, y: 0, width: width / 2, height }), styles.clipped]}>
            <Moving box={{ x: -x, y: 0, width, height }} move={move}>
              <Drawing art={RIGHT_HALF} />
            </Moving>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
