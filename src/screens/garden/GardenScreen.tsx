import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/kit/calendar/useToday';
import { ChildScreen } from '@/kit/screen/ChildScreen';
import { useOnShow } from '@/kit/screen/showing';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import type { Effect } from '@/kit/sound/library';
import { useDirector } from '@/kit/sound/useDirector';

import { GrownUpCorner } from '../parent-gate/GrownUpCorner';
import { useGo } from '../routes';
import { CarriedPiece } from './components/CarriedPiece';
import { GardenGuide } from './components/GardenGuide';
import { Hotspot, PLACE_SOUNDS } from './components/Hotspot';
import { Overlays } from './components/Overlays';
import {
  Bird,
  Cloud,
  Doll,
  FlowerBed,
  PeggedDrawing,
  Puddle,
  Snail,
  SunOrMoon,
  TodaysVisitor,
} from './components/props';
import { Lawn, Rain, Scenery } from './components/Scenery';
import { layOutGarden, PLACES, TOYS } from './layout';
import { GardenContext, useGardenPlay, useGardenState } from './useGardenPlay';
import { useGreetings } from './useGreetings';

/** Loading the sounds waits until the screen has been drawn. */
const WARM_AFTER_MS = 400;
const FIRST_SOUNDS: readonly Effect[] = ['tap', 'bounce', 'pickUp', 'bloom', 'ripple', 'peep', 'bird'];

function PickedCrop(): ReactElement | null {
  return useGardenState((state) => state.picked !== null) ? <CarriedPiece piece="crop" /> : null;
}

function Playground(): ReactElement {
  const scene = useGardenState((state) => state.playing?.name);
  return (
    <View testID={scene && `scene-${scene}`} style={styles.playground}>
      {CONTENTS}
    </View>
  );
}

// Made once, so that a change of scene renders none of them.
const CONTENTS = (
  <>
    <Scenery />
    <Lawn />
    {PLACES.map((place) => (
      <Hotspot key={place} place={place} />
    ))}
    <GardenGuide who="ela" />
    <GardenGuide who="bobi" />
    {TOYS.map((toy) => (
      <CarriedPiece key={toy} piece={toy} />
    ))}
    <PickedCrop />
    <FlowerBed />
    <Puddle />
    <Snail />
    <TodaysVisitor />
    <Doll />
    <PeggedDrawing />
    <Bird />
    <SunOrMoon />
    <Cloud />
    <Overlays />
    <Rain />
  </>
);

export function GardenScreen(): ReactElement {
  const go = useGo();
  const stage = useStage();
  const today = useToday();
  const layout = useMemo(() => layOutGarden(stage), [stage]);
  const play = useGardenPlay(layout, today);
  const garden = useMemo(() => ({ ...play, ...today, layout }), [play, today, layout]);
  useGreetings(play, today);
  const { warm } = useDirector();
  const later = useLater();
  useOnShow(() => later.after(WARM_AFTER_MS, () => warm([...PLACE_SOUNDS, ...FIRST_SOUNDS])));
  return (
    <ChildScreen name="garden">
      <GardenContext value={garden}>
        <Playground />
      </GardenContext>
      <GrownUpCorner onHeld={() => go.open('Gate', { target: 'Settings' })} />
    </ChildScreen>
  );
}

// Its own stack, so that nothing in it can rise over the corner buttons.
const styles = StyleSheet.create({ playground: { ...StyleSheet.absoluteFill, zIndex: 0 } });
