import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Drawing } from '@/components/Drawing';
import { latestColouring } from '@/games/colouring/latest';
import { dollPortrait } from '@/games/wardrobe/portrait';
import type { Label } from '@/kit/i18n/strings';
import { Moving } from '@/kit/motion/Moving';
import { useShowing } from '@/kit/screen/showing';
import { type GameProgress, useGameProgress } from '@/kit/stores/progress';
import { Tappable } from '@/kit/touch/Tappable';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { visitorArt } from '@/kit/visitors/visitorArt';
import type { Art } from '@/utils/art';
import { atOrigin, type Box, placeAt } from '@/utils/geometry';

import { bedArt } from '../art/crops';
import { birdArt, peggedArt, puddleArt, seatedArt, snailArt } from '../art/propArt';
import { cloudArt, sunOrMoonArt } from '../art/sky';
import { isRipe } from '../bed';
import { footOf, type Prop } from '../layout';
import { useGardenStrings } from '../strings';
import { useGarden, useGardenState } from '../useGardenPlay';
import { visitorLines } from '../visitorLines';
import { IN_THE_AIR, ON_THE_GROUND, standingAt } from './layers';
import { Traveller } from './Traveller';
import { useStirring } from './useStirring';

type PropProps = {
  readonly name: Prop;
  readonly art: Art;
  readonly label: Label;
  readonly testID: string;
  readonly mirrored?: boolean;
  readonly layer?: ViewStyle;
};

/** The picture and its touch area. Its motions are mirrored with it, so that a nudge goes the way it faces. */
function Touchable({
  name,
  art,
  label,
  testID,
  mirrored,
  layer,
  box,
}: PropProps & { readonly box: Box }): ReactElement {
  const { layout, act } = useGarden();
  const move = useStirring(name);
  const touch = (): void => act({ kind: 'touch', on: name });
  return (
    <Tappable box={box} style={layer} label={label} testID={testID} onDown={touch} onEnter={touch}>
      {(pressed) => (
        <View
          style={[
            styles.picture,
            { transform: [{ scaleX: mirrored ? -1 : 1 }, { scale: pressed ? 1.08 : 1 }] },
          ]}
        >
          <Moving move={move} unit={layout.unit} pivot={{ x: box.width / 2, y: box.height * 0.85 }}>
            <Drawing art={art} />
          </Moving>
        </View>
      )}
    </Tappable>
  );
}

function Fixed(prop: PropProps): ReactElement {
  const box = useGarden().layout[prop.name];
  return <Touchable layer={standingAt(footOf(box).y)} {...prop} box={box} />;
}

function useAwake(name: Prop): boolean {
  return useGardenState((state) => state.stirring[name] !== undefined);
}

export function FlowerBed(): ReactElement {
  const t = useGardenStrings();
  const bed = useGardenState((state) => state.bed);
  const bare = useGardenState((state) => state.picked !== null && isRipe(state.bed));
  const art = useMemo(() => bedArt(bed, bare), [bed, bare]);
  return <Fixed name="bed" art={art} label={t('bed')} testID="prop-flower" />;
}

export function Puddle(): ReactElement {
  const t = useGardenStrings();
  const { season } = useGarden();
  return (
    <Fixed
      name="puddle"
      art={puddleArt(season)}
      label={t('puddle')}
      testID="prop-puddle"
      layer={ON_THE_GROUND}
    />
  );
}

export function Snail(): ReactElement {
  const t = useGardenStrings();
  const raining = useGardenState((state) => state.weather !== null);
  const awake = useAwake('snail') || raining;
  return <Fixed name="snail" art={snailArt(awake)} label={t('snail')} testID="prop-snail" />;
}

export function TodaysVisitor(): ReactElement {
  const { visitor } = useGarden();
  const art = visitorArt(visitor, useAwake('visitor') ? 'pleased' : 'resting');
  return (
    <Fixed
      name="visitor"
      art={art}
      label={visitorLines[`${visitor}Name`]}
      testID={`visitor-${visitor}`}
      mirrored
    />
  );
}

export function SunOrMoon(): ReactElement {
  const t = useGardenStrings();
  const { daylight } = useGarden();
  const name = daylight === 'night' ? 'moon' : 'sun';
  const art = sunOrMoonArt(daylight, useAwake('sun'));
  return <Fixed name="sun" art={art} label={t(name)} testID={`prop-${name}`} layer={ON_THE_GROUND} />;
}

export function Cloud(): ReactElement {
  const t = useGardenStrings();
  const { daylight } = useGarden();
  const raining = useGardenState((state) => state.weather?.kind === 'rain');
  return (
    <Fixed
      name="cloud"
      art={cloudArt(daylight, raining)}
      label={t('cloud')}
      testID="cloud"
      layer={ON_THE_GROUND}
    />
  );
}

/** A game's progress as it was when the Garden last showed, so that play in that game draws nothing here. */
function useShownProgress(game: string): GameProgress {
  const showing = useShowing();
  const latest = useGameProgress(game);
  const [shown, setShown] = useState(latest);
  if (showing && shown !== latest) setShown(latest);
  return shown;
}

export function Doll(): ReactElement {
  const t = useGardenStrings();
  const saved = useShownProgress('wardrobe');
  const art = useMemo(() => seatedArt(dollPortrait(saved)), [saved]);
  return <Fixed name="doll" art={art} label={t('doll')} testID="garden-doll" />;
}

export function PeggedDrawing(): ReactElement | null {
  const t = useGardenStrings();
  const saved = useShownProgress('colouring');
  const art = useMemo(() => {
    const colouring = saved.colouringSaved && latestColouring(saved);
    return colouring && peggedArt(colouring);
  }, [saved]);
  return (
    art && (
      <Fixed name="drawing" art={art} label={t('drawing')} testID="garden-drawing" layer={ON_THE_GROUND} />
    )
  );
}

export function Bird(): ReactElement {
  const t = useGardenStrings();
  const { layout, act } = useGarden();
  const { trip, place, facing } = useGardenState((state) => state.pieces.bird);
  const art = birdArt(useAwake('bird') || place !== 'home');
  const houseView = useTouchTarget({ onDown: () => act({ kind: 'touch', on: 'bird' }) });
  return (
    <>
      <View ref={houseView} collapsable={false} style={placeAt(layout.birdhouse)} />
      <Traveller trip={trip} size={layout.bird} layer={IN_THE_AIR}>
        <Touchable
          name="bird"
          box={atOrigin(layout.bird)}
          art={art}
          label={t('bird')}
          testID="prop-bird"
          mirrored={facing === 'left'}
        />
      </Traveller>
    </>
  );
}

const styles = StyleSheet.create({ picture: { ...StyleSheet.absoluteFill, transformOrigin: 'bottom' } });
