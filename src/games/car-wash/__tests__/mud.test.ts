import sharp from 'sharp';

import { svgDocument } from '@/kit/pure';

import { drawCar, drawMud } from '../art/car';
import { CAR_BOX, CARS } from '../cars';

function opacitiesOf(drawing) {
  return sharp(Buffer.from(svgDocument(drawing)))
    .resize(CAR_BOX.width)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
}

test('all the mud is on the car', async () => {
  for (const car of CARS) {
    const [body, mud] = await Promise.all([drawCar(car), drawMud(car)].map(opacitiesOf));
    expect(mud.filter((opacity) => opacity > 200).length).toBeGreaterThan(5000);
    expect(mud.filter((opacity, index) => opacity > 200 && body[index] < 100)).toHaveLength(0);
  }
});
