import { Fragment, type ReactElement } from 'react';

import {
  atOrigin,
  type Box,
  Carried,
  Companions,
  Drawing,
  GestureHint,
  HOP,
  inset,
  layOutGame,
  Meadow,
  type Move,
  Picture,
  ReactingTappable,
  Round,
  Tile,
  useCelebration,
  useDirector,
  useLiveState,
  usePrompt,
  useStage,
  useThrottledValue,
  type Wanted,
  WOBBLE,
} from '@/kit';

import { HOMES } from './art';
import { layOut, seatIn } from './layout';
import { arrivalLines, askLines, lines } from './lines';
import { PICTURES } from './pictures';
import { type Animal, arrive, nextPlay } from './rules';
import { useAnimalNames, useHomeNames } from './strings';

function atHome(animal: Animal): Wanted {
  const { back, front } = HOMES[animal];
  const draw = (within: Box): ReactElement => {
    const box = inset(within, -within.width * 0.04);
    return (
      <>
        <Drawing art={back} box={box} />
        <Picture source={PICTURES[animal]} box={seatIn(box, animal)} />
        {front && <Drawing art={front} box={box} />}
      </>
    );
  };
  return { id: animal, draw };
}

export function AnimalHomes(): ReactElement {
  const stage = useStage();
  const { guides, bubble, area } = layOutGame(stage);
  const boxes = layOut(stage);
  const animalName = useAnimalNames();
  const homeName = useHomeNames();
  const { speak, effect } = useDirector();
  const { poses, celebrate } = useCelebration();
  const [{ animals, homes, arrived, picked, turn }, setPlay, now] = useLiveState(() =>
    nextPlay(undefined, Math.random),
  );
  const shownPick = useThrottledValue(picked);
  const prompting = usePrompt(
    picked ? { key: picked, say: [askLines[picked]], wanted: atHome(shownPick ?? picked) } : null,
  );
  const boxOfAnimal = (animal: Animal): Box => boxes.animals[animals.indexOf(animal)] ?? area;
  const boxOfHome = (animal: Animal): Box => boxes.homes[homes.indexOf(animal)] ?? area;

  function pickUp(animal: Animal): Move | undefined {
    if (now().arrived.includes(animal)) return undefined;
    setPlay({ ...now(), picked: animal });
    speak(animal, askLines[animal]);
    return HOP;
  }

  function send(animal: Animal, home: Animal | undefined): boolean {
    if (now().arrived.includes(animal)) return true;
    if (animal !== home) {
      // With two in hand, the question that comes again must be about the one that was dropped.
      if (animal !== now().picked) pickUp(animal);
      else prompting.miss();
      return false;
    }
    const play = arrive(now(), animal);
    setPlay(play);
    effect('right');
    speak(arrivalLines[animal]);
    if (!play.picked) celebrate(() => setPlay(nextPlay(play, Math.random)), lines.everyone);
    return true;
  }

  function knock(home: Animal): Move | undefined {
    const play = now();
    if (play.picked && !play.arrived.includes(home)) return send(play.picked, home) ? undefined : WOBBLE;
    effect(home);
    return undefined;
  }

  return (
    <>
      {/* Upright, the homes stand far above the lawn, so the whole backdrop is green. */}
      <Meadow family={stage.portrait ? 'green' : 'blue'} />
      <Companions box={guides} bubbleBox={bubble} {...prompting.guides} {...poses} />
      <Round turn={turn}>
        {homes.map((home) => {
          const { back, front } = HOMES[home];
          return (
            <ReactingTappable
              key={home}
              box={boxOfHome(home)}
              label={homeName(home)}
              testID={`home-${home}`}
              onTap={() => knock(home)}
            >
              {(pressed) => {
                const box = inset(atOrigin(boxOfHome(home)), pressed && !arrived.includes(home) ? 4 : 0);
                return (
                  <>
                    <Drawing art={back} box={box} />
                    {front && <Drawing art={front} box={box} />}
                  </>
                );
              }}
            </ReactingTappable>
          );
        })}
        {animals.map((animal) => {
          const box = boxOfAnimal(animal);
          const { front } = HOMES[animal];
          const isHome = arrived.includes(animal);
          return (
            <Fragment key={animal}>
              <Carried
                box={box}
                picture={PICTURES[animal]}
                label={animalName(animal)}
                testID={`animal-${animal}`}
                selected={animal === picked}
                base={(held) => (
                  <Tile size={box} family="orange" pressed={held} outlined={animal === shownPick} />
                )}
                places={boxes.homes}
                seat={isHome ? seatIn(boxOfHome(animal), animal) : undefined}
                onTap={() => pickUp(animal)}
                onPickUp={() => animal !== now().picked && pickUp(animal)}
                onDrop={(place) => send(animal, homes[place])}
              />
              {isHome && front && <Drawing art={front} box={boxOfHome(animal)} />}
            </Fragment>
          );
        })}
      </Round>
      <GestureHint
        gesture={picked && { drag: boxOfAnimal(picked), to: boxOfHome(picked) }}
        firstVisit="animal-homes"
      />
    </>
  );
}
