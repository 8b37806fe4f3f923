import fc from 'fast-check';

import { anyRandom } from '../../../../jest/seeded';
import { colourLineOf, colourLines } from '../colourLines';
import { PALETTES } from '../colours';
import { ITEMS } from '../items';
import { itemLines, lines } from '../lines';
import { outingLines } from '../outingLines';
import {
  CHOICES_BETWEEN_WONDERS,
  createRemarker,
  createWondering,
  nameOf,
  REMARK_GAP_MS,
  replyTo,
  type Wonder,
  WONDER_GAP_MS,
  WONDERS,
} from '../remarks';
import { EVERY_ITEM } from './arbitraries';

const TURKISH = {
  red: 'kırmızı',
  orange: 'turuncu',
  yellow: 'sarı',
  green: 'yeşil',
  blue: 'mavi',
  purple: 'mor',
  pink: 'pembe',
  brown: 'kahverengi',
  white: 'beyaz',
  black: 'siyah',
};

test.each(EVERY_ITEM.filter((item) => item !== 'no-glasses'))(
  '%s is always named in its true colour',
  (item) => {
    for (const colour of PALETTES[item]) {
      for (const line of [nameOf({ item, colour, pattern: 'plain' }), colourLineOf(item, colour)]) {
        expect(line?.words.en).toMatch(new RegExp(colour, 'i'));
        expect(line?.words.tr).toMatch(new RegExp(TURKISH[colour], 'i'));
      }
    }
  },
);

test('no line judges looks, calls an answer wrong or assumes a girl', () => {
  const all = [itemLines, lines, colourLines, outingLines].flatMap((group) => Object.values(group));
  const said = all.map(({ words }) => `${words.en} ${words.tr}`).join(' ');
  expect(said).not.toMatch(/pretty|beautiful|cute|lovely|wrong|güzel|yakış|yanlış|kızım|\b(she|her|girl)\b/i);
});

test('the guides remark only now and then, however fast the child chooses', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...EVERY_ITEM), fc.nat(6000))),
      anyRandom,
      (steps, random) => {
        const remark = createRemarker(random);
        let now = 0;
        let lastAt = -Infinity;
        for (const [item, wait] of steps) {
          now += wait;
          const due = now - lastAt >= REMARK_GAP_MS;
          expect(remark(item, now)).toHaveLength(due ? 1 : 0);
          if (due) lastAt = now;
        }
      },
    ),
  );
});

describe('Bobi', () => {
  test('wonders only after some choices and a long gap, and never about what is worn', () => {
    const lull = fc.tuple(fc.nat(3), fc.nat(WONDER_GAP_MS), fc.constantFrom(...ITEMS.clothes));
    fc.assert(
      fc.property(fc.array(lull), anyRandom, (lulls, random) => {
        const wondering = createWondering(random);
        let [now, lastAt, choices] = [0, -Infinity, 0];
        for (const [chosen, wait, worn] of lulls) {
          for (let count = 0; count < chosen; count++) wondering.noteChoice();
          [now, choices] = [now + wait, choices + chosen];
          const wonder = wondering.next(worn, now);
          expect(wonder !== undefined).toBe(
            choices >= CHOICES_BETWEEN_WONDERS && now - lastAt >= WONDER_GAP_MS,
          );
          expect(wonder).not.toBe(worn);
          if (wonder) [lastAt, choices] = [now, 0];
        }
      }),
    );
  });

  test('replies to every answer, and says "ready" only when it is true', () => {
    for (const wonder of Object.keys(WONDERS) as Wonder[]) {
      const replies = EVERY_ITEM.map((item) => replyTo(wonder, item));
      expect(replies.every(({ speaker }) => speaker === 'bobi')).toBe(true);
      expect(EVERY_ITEM.filter((_, index) => replies[index] === WONDERS[wonder].ready)).toEqual([wonder]);
    }
  });
});
