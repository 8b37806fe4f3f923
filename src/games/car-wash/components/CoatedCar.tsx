import { type ReactElement, useMemo } from 'react';

import { boxAround, Drawing } from '@/kit';

import { drawCar, drawMud } from '../art/car';
import { COAT_SIDE, coatOf } from '../art/coating';
import { CAR_BOX } from '../cars';
import { isMuddy, stepsHad, type Wash } from '../rules';

export function CoatedCar({ wash, width }: { readonly wash: Wash; readonly width: number }): ReactElement {
  const { car } = wash;
  const drawn = useMemo(() => ({ car: drawCar(car), mud: drawMud(car) }), [car]);
  const scale = width / CAR_BOX.width;
  return (
    <>
      <Drawing art={drawn.car} />
      {isMuddy(wash) && <Drawing art={drawn.mud} testID="mud" />}
      {car.patches.map((patch, place) => {
        const coat = coatOf(stepsHad(wash, patch), place);
        const box = boxAround({ x: patch.x * scale, y: patch.y * scale }, COAT_SIDE * scale);
        return coat && <Drawing key={place} art={coat} box={box} testID={`coat-${place + 1}`} />;
      })}
    </>
  );
}
