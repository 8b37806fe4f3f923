import { type Art, art, barefootElaArt, type Box, boxAround, fitInside, oval, stroke } from '@/kit/pure';

import type { tellLines } from './lines';

export type PartId = keyof typeof tellLines;

/** In the drawing's units. A ring is drawn round `mark`, and `reach` takes the touch. */
export type Spot = { readonly mark: Box; readonly reach: Box };

export type BodyPart = { readonly id: PartId; readonly spots: readonly [Spot, ...Spot[]] };

export type Chart = { readonly art: Art; readonly parts: readonly BodyPart[] };

/** Centre across, centre down, width, height. */
type Around = readonly [number, number, number, number];

function spot(mark: Around, reach: Around, side: 1 | -1 = 1): Spot {
  const boxOf = ([x, y, width, height]: Around): Box => boxAround({ x: x * side, y }, width, height);
  return { mark: boxOf(mark), reach: boxOf(reach) };
}

function one(id: PartId, mark: Around, reach: Around): BodyPart {
  return { id, spots: [spot(mark, reach)] };
}

function pair(id: PartId, mark: Around, reach: Around): BodyPart {
  return { id, spots: [spot(mark, reach), spot(mark, reach, -1)] };
}

const ELA = barefootElaArt();
// Her everyday nose is a single line, too slight to ask for.
const NOSE = oval(0, -251.5, 6.5, 5, '#EFB690') + stroke('M-4.5-249q4.5 4 9 0', '#D99A74', 2);

const FIGURE: Chart = {
  art: { ...ELA, markup: ELA.markup + NOSE },
  parts: [
    one('head', [0, -284, 164, 140], [0, -284, 170, 144]),
    pair('hands', [116, -166, 72, 68], [116, -166, 96, 92]),
    one('tummy', [0, -152, 84, 68], [0, -166, 130, 92]),
    one('legs', [0, -76, 104, 72], [0, -83, 170, 74]),
    one('feet', [0, -14, 156, 60], [0, -9, 190, 74]),
  ],
};

// On the whole figure, a small phone would leave less than a fingertip between her nose and her mouth.
const FACE: Chart = {
  art: art([-78, -353, 156, 142], FIGURE.art.markup),
  parts: [
    one('hair', [0, -316, 150, 68], [0, -319, 156, 66]),
    pair('eyes', [26.5, -265, 28, 28], [30, -266, 30, 40]),
    pair('ears', [57, -261, 26, 30], [61.5, -261, 33, 50]),
    one('nose', [0, -251.5, 22, 20], [0, -258, 30, 30]),
    one('mouth', [0, -232.5, 38, 25], [0, -227, 64, 32]),
  ],
};

export const CHARTS: readonly Chart[] = [FIGURE, FACE];

/** Where a box of the drawing falls when the drawing is shown in this area. */
export function onScreen(box: Box, { art: drawing }: Chart, area: Box): Box {
  const frame = fitInside(drawing.box, area);
  const scale = frame.width / drawing.box.width;
  return {
    x: frame.x + (box.x - drawing.box.x) * scale,
    y: frame.y + (box.y - drawing.box.y) * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}
