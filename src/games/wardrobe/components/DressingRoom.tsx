import { type ReactElement, useMemo, useRef, useState } from 'react';

import {
  Companions,
  createDeck,
  Drawing,
  Flight,
  pairBoxes,
  useDirector,
  useLater,
  usePose,
  useThrottledValue,
  type Wanted,
} from '@/kit';

import { wonderPicture } from '../art/bubbles';
import { scarfFor } from '../art/dyes';
import { shelved } from '../art/shelves';
import { WAND } from '../art/wand';
import { CATEGORIES, type Category, ITEMS } from '../items';
import { bandOf, type Layout, onDoll } from '../layout';
import { lines } from '../lines';
import { DOLLS, type Dolls, fromShelf } from '../outfit';
import type { OutingId } from '../outings';
import { type Act, REACTION_MS, REACTIONS } from '../reactions';
import { type DollStore, FLIGHT_MS, useDressing } from '../useDressing';
import type { GuideHats } from '../useGuideHats';
import { usePrompts } from '../usePrompts';
import { Cubby } from './Cubby';
import { Mirror } from './Mirror';
import { RoomDoll, STEPPING_IN_MS } from './RoomDoll';
import { ShelfDoll } from './ShelfDoll';
import { Tab } from './Tab';
import { type Enchantable, Wand } from './Wand';

const DOLL_LINES = [lines.dollWaves, lines.dollHello, lines.dollHair];

type DressingRoomProps = {
  readonly layout: Layout;
  readonly dolls: Dolls;
  readonly store: DollStore;
  readonly hats: GuideHats;
  readonly dollIsOut: boolean;
  readonly onGoOut: (outing: OutingId) => void;
};

export function DressingRoom({
  layout,
  dolls,
  store,
  hats,
  dollIsOut,
  onGoOut,
}: DressingRoomProps): ReactElement {
  const director = useDirector();
  const chosen = dolls.outfits[dolls.current];
  const [askedFor, setOpen] = useState<Category>('clothes');
  const open = useThrottledValue(askedFor);
  const [dealDollLine] = useState(() => createDeck(DOLL_LINES, Math.random));
  const [act, strike] = usePose<Act>();
  const react = (next: Act): void => strike(next, REACTION_MS);
  const { wonder, invitation, onTried, onChoice, endWonder } = usePrompts(chosen.clothes.item);
  const { shown, flying, sweeping, ...dressing } = useDressing(store, { react, onChoice });
  const [leaving, setLeaving] = useState(false);
  const departure = useLater();
  const spells = useRef(0);
  const inMirror = wonder ?? shown.outfit.clothes.item;

  function tapDoll(category?: Category): void {
    if (category) return dressing.recolour(category);
    react('wave');
    director.speak(dealDollLine());
  }

  function sweep(): boolean {
    const began = dressing.sweep();
    // Every second spell reaches the guides too, for a child who cannot carry the wand to them.
    if (began && ++spells.current % 2 === 0) hats.giveBothQuietly();
    return began;
  }

  function goOut(): void {
    if (leaving) return;
    onTried('mirror');
    setLeaving(true);
    director.effect('twinkle');
    departure.after(STEPPING_IN_MS, () => {
      setLeaving(false);
      endWonder();
      onGoOut(inMirror);
    });
  }

  const guides = pairBoxes(layout.guides);
  const furniture = [
    layout.mirror,
    ...layout.cubbies,
    ...Object.values(layout.tabs),
    ...Object.values(layout.seats),
  ];
  const things: Enchantable[] = [
    ...CATEGORIES.map((category) => ({
      box: bandOf(layout.doll, category),
      enchant: () => dressing.recolour(category),
    })),
    { box: guides.bobi, enchant: () => hats.give('bobi') },
    { box: guides.ela, enchant: () => hats.give('ela') },
    ...furniture.map((box) => ({ box })),
  ];
  const wanted = useMemo((): Wanted | undefined => {
    if (wonder) return { id: wonder, picture: wonderPicture(wonder) };
    return invitation === 'wand' ? { id: 'wand', picture: WAND } : undefined;
  }, [wonder, invitation]);
  const inFlight = flying && shelved(flying.piece, dolls.current).inFlight;

  return (
    <>
      <Mirror box={layout.mirror} outing={inMirror} beckoning={invitation === 'mirror'} onTap={goOut} />
      <Companions
        box={layout.guides}
        scarf={scarfFor(shown.outfit.clothes.colour)}
        ela={invitation && 'point'}
        bobi={sweeping ? 'tilt' : undefined}
        elaExtras={{ hat: hats.ela }}
        bobiExtras={{ hat: hats.bobi }}
        wanted={wanted}
        bubbleBox={layout.bubble}
      />
      {CATEGORIES.map((category) => (
        <Tab
          key={category}
          box={layout.tabs[category]}
          category={category}
          open={category === open}
          onOpen={() => {
            setOpen(category);
            director.speak(lines[category]);
          }}
        />
      ))}
      {layout.cubbies.map((box, index) => {
        const item = ITEMS[open][index];
        const worn = chosen[open].item === item;
        return (
          item && (
            <Cubby
              key={index}
              box={box}
              piece={worn ? chosen[open] : fromShelf(item)}
              doll={shown.doll}
              worn={worn}
              target={layout.doll}
              onChoose={(from) => dressing.choose(open, item, from)}
            />
          )
        );
      })}
      {DOLLS.map((doll) => (
        <ShelfDoll
          key={doll}
          box={layout.seats[doll]}
          doll={doll}
          outfit={doll === shown.doll ? shown.outfit : dolls.outfits[doll]}
          current={doll === shown.doll}
          onTap={() => dressing.swapTo(doll)}
        />
      ))}
      <RoomDoll
        box={layout.doll}
        {...shown}
        reaction={leaving ? REACTIONS.cheer : act && REACTIONS[act]}
        steppingInto={leaving || dollIsOut ? layout.mirror : undefined}
        onTap={tapDoll}
      />
      {inFlight && (
        <Flight
          key={flying.piece.item}
          from={flying.from}
          to={onDoll(layout.doll, inFlight.box)}
          ms={FLIGHT_MS}
        >
          <Drawing art={inFlight} />
        </Flight>
      )}
      <Wand
        box={layout.wand}
        doll={layout.doll}
        things={things}
        beckoning={invitation === 'wand'}
        onDown={() => onTried('wand')}
        onSweep={sweep}
      />
    </>
  );
}
