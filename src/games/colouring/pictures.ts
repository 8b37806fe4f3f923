import { type Box, ovalOutline, placeOutline } from '@/kit/pure';

import type { pictureLines } from './lines';

export type PictureId = keyof typeof pictureLines;

export type LineDrawing = {
  /** Outlines to fill, from back to front. Their names are saved, so they never change. */
  readonly regions: Readonly<Record<string, string>>;
  /** Drawn over the regions, and never filled. */
  readonly pen: string;
  readonly eyes: readonly (readonly [x: number, y: number, radius: number])[];
};

export const SHEET: Box = { x: 0, y: 0, width: 300, height: 300 };

/** Closes a line that ends on the right edge around the bottom of the sheet. */
const TO_THE_FOOT = 'L296 276Q296 296 276 296L24 296Q4 296 4 276Z';
const WHOLE_SHEET = `M4 24Q4 4 24 4L276 4Q296 4 296 24${TO_THE_FOOT}`;
const PUFF = 'M-28 22C-50 22 -50 -8 -28 -8C-28 -32 6 -34 12 -12C26 -20 38 -10 35 0C50 4 46 22 32 22Z';

function bothSides(outline: string): string {
  return outline + otherSide(outline);
}

function otherSide(outline: string): string {
  return placeOutline(outline, SHEET.width, 0, -1, 1);
}

function tuft(x: number, y: number): string {
  return `M${x - 5} ${y}q-1-5-4-8M${x} ${y}v-11M${x + 5} ${y}q1-5 4-8`;
}

function sunshine(x: number, y: number): string {
  const ray = (index: number): string => {
    const angle = (index * Math.PI) / 5;
    return placeOutline('M34 34L40 40', x, y, Math.cos(angle), Math.sin(angle));
  };
  return `M${x - 8} ${y + 7}q8 9 16 0${Array.from({ length: 10 }, (_, index) => ray(index)).join('')}`;
}

const PANE =
  'M78 160L110 160Q117 160 117 167L117 196Q117 203 110 203L78 203Q72 203 72 196L72 167Q72 160 78 160Z';

const house: LineDrawing = {
  regions: {
    sky: WHOLE_SHEET,
    sun: ovalOutline(54, 54, 27),
    lawn: `M4 218Q80 196 150 212Q230 228 296 204${TO_THE_FOOT}`,
    path: 'M126 244L174 244Q178 274 206 296L112 296Q130 272 126 244Z',
    chimney: 'M190 52Q190 46 196 46L228 46Q234 46 234 52L234 128L190 100Z',
    wall: 'M62 136L238 136L238 240Q238 248 230 248L70 248Q62 248 62 240Z',
    roof: 'M142 60Q150 54 158 60L254 132Q264 145 248 146L52 146Q36 145 46 132Z',
    attic: ovalOutline(150, 108, 23),
    door: 'M126 248L126 196Q126 170 150 170Q174 170 174 196L174 248Z',
    leftWindow: PANE,
    rightWindow: otherSide(PANE),
    bush: placeOutline(PUFF, 258, 250, 0.72, 1.05),
  },
  pen: `${sunshine(54, 54)}${bothSides('M94.5 160L94.5 203M72 181L117 181')}M214 36q-6-10 6-13t14-8M246 70q7-8 13 0q6-8 13 0${tuft(34, 268)}${tuft(78, 282)}`,
  eyes: [
    [45, 50, 3.2],
    [63, 50, 3.2],
    [164, 214, 3.5],
  ],
};

const STAR =
  'M-14 -19C-6 -48 6 -48 14 -19C44 -21 47 -9 22 7C33 35 23 42 0 23C-23 42 -33 35 -22 7C-47 -9 -44 -21 -14 -19Z';

const fish: LineDrawing = {
  regions: {
    water: WHOLE_SHEET,
    sand: `M4 250Q70 234 150 255Q230 270 296 236${TO_THE_FOOT}`,
    tail: 'M92 138C70 104 46 88 22 88C16 108 24 126 34 138C24 150 16 168 22 188C46 188 70 172 92 138Z',
    topFin: 'M112 98C98 62 108 32 130 26C166 28 192 52 202 82Z',
    lowFin: 'M124 184C108 208 112 232 128 243C162 246 188 224 192 194Z',
    back: 'M78 138C88 108 110 86 136 78Q120 138 136 198C110 190 88 168 78 138Z',
    stripe: 'M136 78Q162 70 190 76Q166 138 190 200Q162 206 136 198Q120 138 136 78Z',
    face: 'M190 76C228 84 254 112 260 138C254 164 228 192 190 200Q166 138 190 76Z',
    bubble: ovalOutline(260, 58, 24),
    starfish: placeOutline(STAR, 60, 248, 1),
    shell:
      'M232 282L208 254C198 240 210 226 222 232C224 214 244 212 248 224C256 212 276 218 274 234C288 232 294 248 284 258L258 282Z',
  },
  pen: `M224 156q12 11 25-1M248 52q3-8 11-9${ovalOutline(277, 104, 7)}${ovalOutline(48, 44, 9)}${ovalOutline(70, 24, 5)}M32 114l26 12M32 162l26-12M130 48l8 18M156 48l6 14M104 122q-9 7 0 14M104 142q-9 7 0 14M238 272l-12-28M246 270l2-32M254 272l14-26M53 254q7 7 14 0M124 282h1M150 274h1M176 284h1`,
  eyes: [
    [220, 124, 9],
    [52, 245, 3],
    [68, 245, 3],
  ],
};

const HIGH_WING = 'M146 146C124 70 70 36 34 50C8 64 14 128 48 154C76 172 116 168 146 160Z';
const LOW_WING = 'M146 150C96 146 46 164 42 206C40 240 70 254 98 244C126 232 144 196 146 150Z';

const butterfly: LineDrawing = {
  regions: {
    sky: WHOLE_SHEET,
    lawn: `M4 250Q80 236 150 252Q220 266 296 244${TO_THE_FOOT}`,
    leftLowWing: LOW_WING,
    rightLowWing: otherSide(LOW_WING),
    leftHighWing: HIGH_WING,
    rightHighWing: otherSide(HIGH_WING),
    leftSpot: ovalOutline(58, 90, 23),
    rightSpot: ovalOutline(242, 90, 23),
    body: ovalOutline(150, 172, 23, 62),
    head: ovalOutline(150, 100, 29),
  },
  pen: `${bothSides(`M140 72Q136 46 120 36C108 30 104 46 114 48${ovalOutline(78, 210, 11)}${ovalOutline(106, 194, 6)}`)}M141 109q9 9 18 0M129 158q21 10 42 0M129 196q21 10 42 0${tuft(44, 282)}${tuft(140, 284)}${tuft(254, 282)}`,
  eyes: [
    [139, 96, 4.2],
    [161, 96, 4.2],
  ],
};

const boat: LineDrawing = {
  regions: {
    sky: WHOLE_SHEET,
    sun: ovalOutline(246, 54, 27),
    cloud: placeOutline(PUFF, 58, 54, 1),
    sea: `M4 186Q40 176 76 186Q150 196 224 186Q260 176 296 186${TO_THE_FOOT}`,
    smallSail: 'M138 66L138 172L58 172Q84 110 138 66Z',
    sailTop: 'M152 44Q198 74 220 126L152 126Z',
    sailFoot: 'M152 126L220 126Q230 148 234 172L152 172Z',
    hull: 'M54 186L240 186Q250 186 247 196C240 226 224 246 204 256L90 256C70 246 54 226 47 196Q44 186 54 186Z',
    waves: `M4 250Q28 232 52 248Q77 262 101 248Q126 232 150 248Q174 262 199 248Q223 232 248 248Q272 262 296 246${TO_THE_FOOT}`,
  },
  pen: `${sunshine(246, 54)}M145 186V18l26 9l-26 9${ovalOutline(104, 212, 9)}${ovalOutline(147, 212, 9)}${ovalOutline(190, 212, 9)}M40 276q9-8 18 0t18 0M214 278q9-8 18 0t18 0M18 122q7-8 13 0q6-8 13 0`,
  eyes: [
    [237, 50, 3.2],
    [255, 50, 3.2],
  ],
};

export const PICTURES: Readonly<Record<PictureId, LineDrawing>> = { house, fish, butterfly, boat };

export const PICTURE_IDS = Object.keys(PICTURES) as PictureId[];
