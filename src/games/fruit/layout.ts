import {
  type Box,
  boxAround,
  fitInside,
  type GameLayout,
  gridCells,
  inset,
  layOutGame,
  type Size,
  type Stage,
} from '@/kit/pure';

/** The cart, the fruit on it and the basket before it are laid out together, in these units. */
export const CART_SHAPE: Size = { width: 400, height: 336 };
export const BASKET_SHAPE: Size = { width: 230, height: 150 };

export type FruitLayout = GameLayout & {
  readonly cart: Box;
  readonly counter: Box;
  readonly basket: Box;
};

export function layOutFruit(stage: Stage): FruitLayout {
  const game = layOutGame(stage);
  const fitted = fitInside(CART_SHAPE, game.area);
  const cart = { ...fitted, y: game.area.y + game.area.height - fitted.height };
  const unit = cart.width / CART_SHAPE.width;
  const onCart = (y: number, { width, height }: Size): Box =>
    boxAround({ x: cart.x + cart.width / 2, y: cart.y + y * unit }, width * unit, height * unit);
  return {
    ...game,
    cart,
    counter: onCart(118, { width: 376, height: 100 }),
    basket: onCart(261, BASKET_SHAPE),
  };
}

export function fruitBoxes(count: number, counter: Box): Box[] {
  return gridCells(count, counter, { columns: count, gap: count < 4 ? counter.width * 0.04 : 0 });
}

export function seatOnPlate(plate: Box): Box {
  return inset({ ...plate, y: plate.y - plate.width * 0.045 }, plate.width * 0.07);
}

/** Across, down and tilt for each fruit in the order that they land: three along the rim, then two heaped behind. */
const HEAP = [
  [115, 70, 0],
  [60, 68, -14],
  [170, 68, 14],
  [87, 42, -8],
  [143, 42, 8],
] as const;

/** Where the fruits lie, in the basket's own points. */
export function heapIn(basket: Size): { readonly box: Box; readonly tilt: number }[] {
  const unit = basket.width / BASKET_SHAPE.width;
  return HEAP.map(([x, y, tilt]) => ({ box: boxAround({ x: x * unit, y: y * unit }, 60 * unit), tilt }));
}
