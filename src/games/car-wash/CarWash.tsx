import { type ReactElement, useMemo } from 'react';

import { Companions, Drawing, GestureHint, type Move, Moving, TIMING, usePrompt, useStage } from '@/kit';

import { drawBay } from './art/bay';
import { TOOLS } from './art/tools';
import { CoatedCar } from './components/CoatedCar';
import { Tool } from './components/Tool';
import { layOutWash } from './layout';
import { stepLines } from './lines';
import { isStepDone, stepAfter } from './rules';
import { useWash } from './useWash';

const DRIVE_MS = 800;
// Distances are in car lengths.
const ARRIVE: Move = { frames: [{ x: -0.6, opacity: 0 }, { opacity: 1 }], ms: DRIVE_MS, easing: 'ease-out' };
const LEAVE: Move = {
  frames: [{ opacity: 1 }, { x: 0.7, opacity: 0 }],
  ms: DRIVE_MS,
  delayMs: TIMING.celebration - DRIVE_MS,
  easing: 'ease-in',
};

export function CarWash(): ReactElement {
  const stage = useStage();
  const layout = useMemo(() => layOutWash(stage), [stage]);
  const { wash, work } = useWash();
  const { car, step } = wash;
  const done = isStepDone(wash);
  const prompt = usePrompt(
    done ? null : { key: step, say: [stepLines[step]], wanted: { id: step, picture: TOOLS[step] } },
  );

  return (
    <>
      <Drawing art={useMemo(() => drawBay(stage, layout.car), [stage, layout])} />
      <Moving
        key={car.id}
        box={layout.car}
        unit={layout.car.width}
        move={done && !stepAfter(step) ? LEAVE : ARRIVE}
        testID="coated-car"
      >
        <CoatedCar wash={wash} width={layout.car.width} />
      </Moving>
      <Companions
        box={layout.guides}
        bubbleBox={layout.bubble}
        ela={done ? 'clap' : undefined}
        bobi={done ? 'wag' : undefined}
        {...prompt.guides}
      />
      <Tool wash={wash} work={work} layout={layout} />
      <GestureHint gesture={!done && { rub: layout.car }} firstVisit="car-wash" />
    </>
  );
}
