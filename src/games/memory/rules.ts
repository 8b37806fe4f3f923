import { type Random, shuffled } from '@/kit/pure';

export const BOARDS = ['2x2', '2x3', '3x4'] as const;

export type Board = (typeof BOARDS)[number];

/** As each lies on a wide screen. */
export const SHAPES: Record<Board, { readonly rows: number; readonly columns: number }> = {
  '2x2': { rows: 2, columns: 2 },
  '2x3': { rows: 2, columns: 3 },
  '3x4': { rows: 3, columns: 4 },
};

/** No two are alike in both colour and outline. */
export const FACES = [
  'apple',
  'fish',
  'car',
  'chick',
  'butterfly',
  'teddy',
  'turtle',
  'grapes',
  'rainbow',
  'boat',
] as const;

export type Face = (typeof FACES)[number];

export const MISMATCH_MS = 1200;

export type Table = {
  readonly cards: readonly Face[];
  /** The places of the cards that are up and have no partner yet. Two of them are a mismatch. */
  readonly turned: readonly number[];
  readonly paired: readonly Face[];
};

export function boardFrom(saved: string | null): Board {
  return BOARDS.find((board) => board === saved) ?? '2x2';
}

export function deal(board: Board, random: Random): Table {
  const { rows, columns } = SHAPES[board];
  const faces = shuffled(FACES, random).slice(0, (rows * columns) / 2);
  return { cards: shuffled([...faces, ...faces], random), turned: [], paired: [] };
}

export function isFaceUp({ cards, turned, paired }: Table, place: number): boolean {
  return turned.includes(place) || paired.some((face) => face === cards[place]);
}

export function isFinished({ cards, paired }: Table): boolean {
  return paired.length * 2 === cards.length;
}

/** Gives the same table for a card that is already up, and while a mismatch is showing. */
export function turnOver(table: Table, place: number): Table {
  const { cards, turned, paired } = table;
  const face = cards[place];
  if (!face || turned.length === 2 || isFaceUp(table, place)) return table;
  return turned.some((other) => cards[other] === face)
    ? { cards, turned: [], paired: [...paired, face] }
    : { ...table, turned: [...turned, place] };
}
