import { type Box, fitInside, type GameLayout, layOutGame, SPACE, type Stage } from '@/kit/pure';

import { CAR_BOX } from './cars';

export type WashLayout = Omit<GameLayout, 'area'> & { readonly car: Box; readonly tool: Box };

const AWNING = 64;

/** The tool waits at the bottom right, beside the car or, on an upright screen, below it. */
export function layOutWash(stage: Stage): WashLayout {
  const { safe, portrait, unit } = stage;
  const { guides, bubble, area } = layOutGame(stage);
  const side = 100 * unit ** 0.7;
  const x = safe.x + safe.width - side - SPACE.s;
  const tool = {
    x,
    y: portrait ? guides.y - side - SPACE.s : safe.y + safe.height - side - SPACE.m,
    width: side,
    height: side,
  };
  const bay = portrait
    ? { ...area, height: tool.y - area.y - SPACE.m }
    : {
        x: area.x,
        y: area.y + AWNING * unit,
        width: x - area.x - SPACE.xs,
        height: area.height - (AWNING + SPACE.m) * unit,
      };
  const car = fitInside(CAR_BOX, bay);
  return { guides, bubble, tool, car: { ...car, y: bay.y + bay.height - car.height } };
}
