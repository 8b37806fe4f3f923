import { Fragment, type ReactElement } from 'react';

import {
  type Box,
  Carried,
  Companions,
  Drawing,
  HOP,
  inset,
  layOutGame,
  Meadow,
  type Move,
  Moving,
  FADE_IN,
  Picture,
  ReactingTappable,
  Tile,
  useCelebration,
  useDirector,
  useLiveState,
  useThrottledValue,
  usePrompt,
  useStage,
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
      prompting.miss();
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
      <Moving key={turn} move={FADE_IN}>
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
              {(pressed) => (
                <Moving to={{ scale: pressed && !arrived.includes(home) ? 0.95 : 1 }} ms={80}>
                  <Drawing art={back} />
                  {front && <Drawing art={front} />}
                </Moving>
              )}
            </ReactingTappable>
          );
        })}
        {animals.map((animal, index) => {
          const box = boxes.animals[index] ?? area;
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
                onCarry={() => animal !== now().picked && pickUp(animal)}
                onDrop={(place) => send(animal, homes[place])}
              />
              {isHome && front && <Drawing art={front} box={boxOfHome(animal)} />}
            </Fragment>
          );
        })}
      </Moving>
    </>
  );
}
