import { type ReactElement, useEffect, useMemo, useState } from 'react';

import {
  atOrigin,
  Companions,
  createDeck,
  Drawing,
  Flight,
  type GameProps,
  Tappable,
  TIMING,
  useDirector,
  useIdle,
  useThrottledValue,
  usePose,
  useStage,
} from '@/kit';

import { CLOTHES } from './art/clothes';
import { roomArt } from './art/room';
import { SHELVED } from './art/shelves';
import { Cubby } from './components/Cubby';
import { Doll } from './components/Doll';
import { Mirror } from './components/Mirror';
import { Tab } from './components/Tab';
import { SparkleTrail, Wand } from './components/Wand';
import { layOut, onDoll } from './layout';
import { lines } from './lines';
import { REACTION_MS, REACTIONS } from './reactions';
import { CATEGORIES, type Category, ITEMS } from './rules';
import { useStrings } from './strings';
import { FLIGHT_MS, useDressing } from './useDressing';

const DOLL_LINES = [lines.dollWaves, lines.dollHello, lines.dollHair];
/** The last sparkles have settled this long after a sweep begins. */
const TRAIL_MS = 2300;

export function Wardrobe(game: GameProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const director = useDirector();
  const layout = useMemo(() => layOut(stage), [stage]);
  const room = useMemo(() => roomArt(stage, layout), [stage, layout]);
  const [askedFor, setOpen] = useState<Category>('clothes');
  const open = useThrottledValue(askedFor);
  const [dealDollLine] = useState(() => createDeck(DOLL_LINES, Math.random));
  const [reaction, react] = usePose<keyof typeof REACTIONS>();
  const [trail, leaveTrail] = usePose<number>();
  const {
    chosen,
    worn: dressed,
    flying,
    sweeping,
    choose,
    sweep,
  } = useDressing(game, {
    onDressed: (category) => react(category, REACTION_MS),
    onSweep: () => leaveTrail(performance.now(), TRAIL_MS),
  });

  useEffect(() => director.warm(['cloth', 'wand', 'tap', 'pickUp']), [director]);
  // Clothes change the whole mirror, which must not flicker under quick taps.
  const worn = { ...dressed, clothes: useThrottledValue(dressed.clothes) };
  useIdle(TIMING.idleReminder, () => director.speak(lines.inviteWand));

  const greet = (): void => {
    react('greeting', REACTION_MS);
    director.speak(dealDollLine());
  };
  const openTab = (category: Category): void => {
    setOpen(category);
    director.speak(lines[category]);
  };

  return (
    <>
      <Drawing art={room} />
      <Mirror box={layout.mirror} clothes={worn.clothes} />
      <Tappable
        box={layout.doll}
        label={t('doll')}
        testID="doll"
        onDown={() => director.effect('tap')}
        onTap={greet}
      >
        {(pressed) => (
          <Doll
            box={atOrigin(layout.doll)}
            worn={worn}
            pressed={pressed}
            reaction={reaction && REACTIONS[reaction]}
          />
        )}
      </Tappable>
      <Companions
        box={layout.guides}
        scarf={CLOTHES[worn.clothes].colour}
        bobi={sweeping ? 'tilt' : undefined}
      />
      {CATEGORIES.map((category) => (
        <Tab
          key={category}
          box={layout.tabs[category]}
          category={category}
          open={category === open}
          onOpen={() => openTab(category)}
        />
      ))}
      {layout.cubbies.map((box, index) => {
        const item = ITEMS[open][index];
        return (
          item && (
            <Cubby
              key={item}
              box={box}
              item={item}
              worn={chosen[open] === item}
              target={layout.mirror}
              onChoose={(from) => choose(open, item, from)}
            />
          )
        );
      })}
      {flying && (
        <Flight
          key={flying.item}
          from={flying.from}
          to={onDoll(layout.doll, SHELVED[flying.item].inFlight.box)}
          ms={FLIGHT_MS}
        >
          <Drawing art={SHELVED[flying.item].inFlight} />
        </Flight>
      )}
      {trail !== undefined && <SparkleTrail key={trail} doll={layout.doll} />}
      <Wand box={layout.wand} doll={layout.doll} sweeping={sweeping} onSweep={sweep} />
    </>
  );
}
