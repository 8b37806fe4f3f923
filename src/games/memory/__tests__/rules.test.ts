import fc from 'fast-check';

import { gridCells, SIDE_EDGE, TOUCH } from '@/kit/pure';

import { anyRandom } from '../../../../jest/seeded';
import { anyStage } from '../../../../jest/stages';
import { expectRoomFor } from '../../../../jest/targets';
import { chooserArea, layOutCards } from '../layout';
import { boardFrom, BOARDS, deal, isFaceUp, isFinished, type Table, turnOver } from '../rules';

const anyBoard = fc.constantFrom(...BOARDS);

test('a deal fills its board with pairs, all face down', () => {
  fc.assert(
    fc.property(anyBoard, anyRandom, (board, random) => {
      const table = deal(board, random);
      expect(table.cards).toHaveLength({ '2x2': 4, '2x3': 6, '3x4': 12 }[board]);
      table.cards.forEach((face, place) => {
        expect(table.cards.filter((other) => other === face)).toHaveLength(2);
        expect(isFaceUp(table, place)).toBe(false);
      });
    }),
  );
});

test('no run of taps shows more than two odd cards or loses a pair, and the rest can always be found', () => {
  fc.assert(
    fc.property(anyBoard, anyRandom, fc.array(fc.integer({ min: -1, max: 11 })), (board, random, taps) => {
      let table = deal(board, random);
      for (const tap of taps) {
        const next = tap < 0 ? { ...table, turned: [] } : turnOver(table, tap);
        expect(next.turned.length).toBeLessThanOrEqual(2);
        expect(next.paired.slice(0, table.paired.length)).toEqual(table.paired);
        table = next;
      }
      const inPairs = table.cards.flatMap((face) => [
        table.cards.indexOf(face),
        table.cards.lastIndexOf(face),
      ]);
      expect(isFinished(inPairs.reduce<Table>(turnOver, { ...table, turned: [] }))).toBe(true);
    }),
  );
});

test('a card is not its own partner', () => {
  const table: Table = { cards: ['car', 'fish', 'car', 'fish'], turned: [0], paired: [] };
  expect(turnOver(table, 0)).toBe(table);
  expect(turnOver(table, 2).paired).toEqual(['car']);
});

test('anything saved but a board gives the smallest', () => {
  expect([null, '9x9', '3x4'].map(boardFrom)).toEqual(['2x2', '2x2', '3x4']);
});

test('the cards are full-sized pieces on every screen, clear of the boards to choose from', () => {
  fc.assert(
    fc.property(anyStage, anyBoard, (stage, board) => {
      const cards = layOutCards(stage, board);
      const { x, width } = chooserArea(stage);
      expect(stage.width - x - width).toBeGreaterThanOrEqual(SIDE_EDGE - 0.01);
      expectRoomFor(stage, cards, TOUCH.piece);
      expectRoomFor(stage, [...cards, ...gridCells(3, chooserArea(stage), { gap: 4 })], TOUCH.control);
    }),
  );
});
