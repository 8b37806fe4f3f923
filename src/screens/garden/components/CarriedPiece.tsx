import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/Drawing';
import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { Draggable } from '@/kit/touch/Draggable';
import { touches } from '@/kit/touch/touches';
import { footedAt } from '@/utils/framing';
import { atOrigin, distance, type Point } from '@/utils/geometry';

import { CARRIED_ART } from '../art/carried';
import { type Carried, namesOf, type PieceState } from '../player/state';
import { isGuide } from '../player/whereabouts';
import { useGardenStrings } from '../strings';
import { useGarden, useGardenState } from '../useGardenPlay';
import { IN_THE_AIR, OVER_ALL, standingAt } from './layers';
import { Traveller } from './Traveller';
import { useStirring } from './useStirring';

/** Anything shorter is a tap that slid. */
const SHORTEST_DRAG = 42;

/** The width of each picture, as a part of its touch area. */
const WIDTHS = {
  ball: 0.58,
  snowball: 0.56,
  can: 0.9,
  kite: 0.92,
  bubbles: 0.8,
  rake: 0.9,
  flower: 0.7,
  strawberry: 0.7,
  carrot: 0.7,
};

/** Rises and falls over the straight line of the trip. */
function arcOver({ trip }: PieceState, unit: number): Move {
  const rise = Math.min(26 + distance(trip.from, trip.to) / unit / 6, 70);
  const frames = [0, 0.44, 0.75, 0.94, 1, 0.94, 0.75, 0.44, 0].map((height) => ({ y: -rise * height }));
  return { frames, ms: trip.ms, easing: 'linear', take: Math.round(trip.since) };
}

/** Something to tap or drag. It can be touched wherever it is: on the lawn, in the air or in a guide's hold. */
export function CarriedPiece({ piece }: { readonly piece: Carried }): ReactElement {
  const t = useGardenStrings();
  const { layout, season, act } = useGarden();
  const state = useGardenState((garden) => garden.pieces[piece]);
  const name = useGardenState((garden) => namesOf(garden, season)[piece]);
  const stirring = useStirring(piece);
  const dragStart = useRef<Point>(null);
  useEffect(
    () => touches.watch(({ phase }) => phase === 'cancel' && act({ kind: 'letGo', piece })),
    [act, piece],
  );
  const { trip, place, facing, arc, tilt } = state;
  const size = layout[piece === 'crop' ? 'ball' : piece];
  const art = CARRIED_ART[name];
  const width = size.width * WIDTHS[name];
  const picture = footedAt(size.width / 2, size.height * 0.93, {
    width,
    height: (width * art.box.height) / art.box.width,
  });
  const look = {
    // A guide draws what they hold.
    opacity: isGuide(place) || place === 'gone' ? 0 : 1,
    transform: [{ scaleX: facing === 'left' ? -1 : 1 }, { rotate: `${tilt}deg` }],
  };

  function drop(at: Point): boolean {
    const kept = distance(dragStart.current ?? at, at) > SHORTEST_DRAG;
    act(kept ? { kind: 'drop', piece, at } : { kind: 'letGo', piece });
    return kept;
  }

  const layer = place === 'home' ? standingAt(trip.to.y) : place === 'finger' ? OVER_ALL : IN_THE_AIR;
  return (
    <Traveller trip={trip} size={size} layer={layer}>
      <Draggable
        box={atOrigin(size)}
        label={t(name)}
        testID={piece === 'ball' ? 'prop-ball' : `carry-${name}`}
        enabled={place !== 'gone'}
        onDown={() => act({ kind: 'press', on: piece })}
        onTap={() => act({ kind: 'touch', on: piece })}
        onPickUp={() => {
          dragStart.current = null;
          act({ kind: 'drag', piece });
        }}
        onCarry={(at) => void (dragStart.current ??= at)}
        onDrop={drop}
      >
        <Moving
          move={arc ? arcOver(state, layout.unit) : stirring}
          unit={layout.unit}
          pivot={{ x: size.width / 2, y: size.height * 0.85 }}
        >
          <View style={[StyleSheet.absoluteFill, look]}>
            <Drawing art={art} box={picture} />
          </View>
        </Moving>
      </Draggable>
    </Traveller>
  );
}
