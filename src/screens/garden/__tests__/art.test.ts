import { DAYLIGHTS, SEASONS } from '@/kit/calendar/calendar';
import { measureStage } from '@/kit/screen/stageLayout';
import { svgDocument } from '@/utils/art';

import { drawingFaults } from '../../../../jest/drawingFaults';
import { cutOff } from '../../../../jest/paint';
import { drawLand, drawSky } from '../art/backdrop';
import { BOWER } from '../art/bower';
import { CARRIED_ART, HATS } from '../art/carried';
import { bedArt } from '../art/crops';
import { HOUSE } from '../art/house';
import { overlayLook } from '../art/overlayArt';
import { type Overlay, OVERLAY_MS } from '../art/overlays';
import { birdArt, puddleArt, snailArt } from '../art/propArt';
import { cloudArt, rainArt, rainbowArt, sunOrMoonArt } from '../art/sky';
import { crownArt, trunkArt } from '../art/tree';
import { CROPS } from '../bed';
import { layOutGarden } from '../layout';

const layout = layOutGarden(measureStage({ width: 844, height: 390 }));

const THINGS = Object.entries({
  ...CARRIED_ART,
  ...Object.fromEntries(
    Object.keys(OVERLAY_MS).map((name) => [
      `overlay ${name}`,
      overlayLook(name as Overlay, { x: -90, y: 40 }).art,
    ]),
  ),
  bower: [BOWER.pavilion, BOWER.moon],
  roof: HOUSE.snow,
  tree: SEASONS.flatMap((season) => [trunkArt(season), crownArt(season)]),
  puddle: SEASONS.map(puddleArt),
  bed: CROPS.flatMap((crop) => [0, 1, 2, 3].map((waterings) => bedArt({ crop, waterings }, false))),
  snail: [false, true].map(snailArt),
  bird: [false, true].map(birdArt),
  sky: DAYLIGHTS.flatMap((light) => [sunOrMoonArt(light, true), cloudArt(light, true)]),
}).map(([name, drawings]) => [name, [drawings].flat()] as const);

it.each(THINGS)('the %s is not cut off by its box', async (_, drawings) => {
  expect(await cutOff(drawings)).toEqual([]);
});

it('draws every season, light and scene with shapes that a phone can read', () => {
  const scenery = DAYLIGHTS.flatMap((light) => [
    drawSky(layout, light),
    ...SEASONS.map((season) => drawLand(layout, season, light)),
  ]);
  const all = [
    ...scenery,
    rainArt(layout),
    rainbowArt(layout),
    ...Object.values(HATS),
    ...THINGS.flatMap(([, drawings]) => drawings),
  ];
  expect(all.flatMap((drawing) => drawingFaults(svgDocument(drawing)))).toEqual([]);
  expect(new Set(scenery.map(({ markup }) => markup)).size).toBe(scenery.length);
});
