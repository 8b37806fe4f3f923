import { paintedBox } from '../../../../jest/paint';
import { bobiShadow, CURTAIN, partnerShadow } from '../art';
import { BEAT_MS, PARTNERS, PLAYS } from '../shadowPlays';

describe.each(PARTNERS)('the play with the %s', (partner) => {
  const beats = PLAYS[partner];

  test('is over within eight seconds', () => {
    expect(beats.length * BEAT_MS).toBeLessThanOrEqual(8000);
  });

  test('keeps both shadows on the sheet, at the top of each arch too', async () => {
    const sheet = CURTAIN.box;
    for (const [index, beat] of beats.entries()) {
      const [[fromX, fromUp], [x, up]] = [(beats[index - 1] ?? beat).partner, beat.partner];
      const midway = [(fromX + x) / 2, (fromUp + up) / 2 + (beat.arch ?? 0)] as const;
      const shadows = [
        bobiShadow(beat.pose, beat.bobi),
        partnerShadow(partner, beat.partner),
        partnerShadow(partner, midway),
      ];
      for (const paint of await Promise.all(shadows.map(paintedBox))) {
        expect(Math.max(-paint.x, paint.x + paint.width)).toBeLessThan(-sheet.x);
        expect(paint.y).toBeGreaterThan(sheet.y);
      }
    }
  });
});
