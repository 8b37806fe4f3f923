import { dot, group, mirrored, oval, repeat, shape, softShape, stroke } from '@/utils/art';

import { DARK } from '../guides/art/features';
import { cheek, eye, rimmed, smile, turned } from './face';

const PINK = '#F5A9B0';
const CREAM = '#FFF4E0';

/** A fan of spines that lean toward the tail. */
function spines(reach: number, count: number, colour: string): string {
  const point = (share: number, radius: number): string => {
    const turn = (-0.06 + share * 0.9) * Math.PI;
    return `L${(-12 - Math.cos(turn) * radius).toFixed(1)} ${(-26 - Math.sin(turn) * radius * 1.08).toFixed(1)}`;
  };
  const edge = repeat(
    count,
    (index) => point(index / count, reach) + point((index + 0.8) / count, reach - 12),
  );
  return softShape(`M-40-10${edge}L30-40L10-8z`, colour, 4);
}

export function hedgehog(pleased: boolean): string {
  const [fur, shade] = ['#F6DDB6', '#DDB682'];
  return [
    oval(-26, -4, 10, 5, shade),
    oval(26, -4, 10, 5, shade),
    turned(
      pleased ? -8 : 0,
      -36,
      -6,
      spines(64, 11, '#7D5239'),
      spines(48, 9, '#A06E4B'),
      stroke('M-34-30l-9-3M-26-46l-7-7M-10-52l-3-9M-14-32l-7-5', '#C99869', 3.5),
      rimmed('M-34-9q30-4 34-28c3-32 40-34 50-8q6 8 20 8c-2 24-30 32-58 32q-30 1-46-4z', fur, shade),
      dot(9, -55, 8, shade),
      dot(9, -55, 4.5, PINK),
      dot(70, -37, 6.5, DARK),
      dot(71.5, -39.5, 1.8, '#fff', 0.7),
      eye(35, -42, pleased),
      cheek(24, -28),
      smile(47, -25, pleased, 0.9),
    ),
    rimmed('M-44-3c0-9 22-9 22 0q0 3-4 3h-14q-4 0-4-3z', fur, shade),
    rimmed(
      pleased ? 'M14-16c2-8 22-2 20 6q-2 4-8 2l-9-3q-4-2-3-5z' : 'M4-3c0-9 22-9 22 0q0 3-4 3h-14q-4 0-4-3z',
      fur,
      shade,
    ),
  ].join('');
}

/** A grey tabby with a white bib. */
export function cat(pleased: boolean): string {
  const [fur, stripe] = ['#AEA9B4', '#7F7988'];
  const tail = pleased ? 'M-26-14c-40 0-22-44-30-66q-5-12-14-7' : 'M-26-10c-34 6-46-14-38-36';
  const head = [
    mirrored(softShape('M12-28l23-17l3 36z', fur, 7), softShape('M21-26l10-8l2 16z', PINK, 3)),
    shape('M-43 4c0-48 86-48 86 0c0 22-20 31-43 31s-43-9-43-31z', fur),
    shape('M0-6c6 14 26 14 26 28q-8 13-26 13t-26-13c0-14 20-14 26-28z', CREAM),
    stroke('M0-29v11M-11-27l2 8M11-27l-2 8', stripe, 4),
    mirrored(eye(19, 1, pleased), cheek(30, 14), stroke('M36 10l16-3M36 17l15 3', stripe, 1.8)),
    pleased ? smile(0, 19, true, 0.8) : '',
    mirrored(stroke('M0 13v3q4 6 10 1', DARK, 2.2)),
    softShape('M-4 9h8l-4 4z', '#E8828C', 3),
  ];
  return [
    stroke(tail, fur, 14),
    stroke(pleased ? 'M-60-86q-4-4-10-1' : 'M-66-39q0-3 2-7', stripe, 14),
    shape('M-14-72h40c14 24 24 72 2 72h-48c-30 0-18-48 6-72z', fur),
    stroke('M-28-44l11 4M-33-31l13 3M-33-18l10 1', stripe, 4.5),
    shape('M-8-66h32q6 26-15 42q-21-16-17-42z', CREAM),
    oval(8, -62, 26, 9, stripe, 0.3),
    stroke('M9-24v18M-9-30v22', stripe, 2.4),
    rimmed(
      'M-10-4c0-11 19-11 19 0q0 4-5 4h-9q-5 0-5-4zM11-4c0-11 20-11 20 0q0 4-5 4h-10q-5 0-5-4z',
      CREAM,
      '#CFC3B6',
    ),
    group(`translate(8 -92) rotate(${pleased ? 11 : -2})`, ...head),
  ].join('');
}

export function rabbit(pleased: boolean): string {
  const [fur, shade] = ['#E2C3A2', '#C39C76'];
  const ear = (x: number, lean: number): string =>
    group(
      `translate(${x} -98) rotate(${lean})`,
      rimmed('M-6 4c-12-26-8-54 6-54s18 28 6 54z', fur, shade),
      oval(0, -23, 5, 18, PINK),
    );
  return [
    rimmed('M-44-34a9 9 0 0 0-14 6a9 9 0 0 0 0 15a9 9 0 0 0 16 0z', '#fff', '#DCCDBA'),
    rimmed('M-46-24c0-36 34-50 60-42c22 8 24 40 16 64h-54q-22-2-22-22z', fur, shade),
    oval(16, -34, 14, 21, CREAM),
    stroke('M-26-38c20-6 28 14 20 28', shade, 2.6),
    rimmed('M-30-4c0-11 38-12 38 0q0 4-5 4h-28q-5 0-5-4z', CREAM, shade),
    rimmed('M16-4c0-11 24-11 24 0q0 4-5 4h-14q-5 0-5-4z', CREAM, shade),
    pleased ? stroke('M32-38q16 2 24-10', shade, 14) + stroke('M29-38q19 2 27-10', fur, 10) : '',
    ear(4, pleased ? -26 : -14),
    ear(28, pleased ? 26 : 8),
    rimmed('M-16-74c0-42 66-44 70-2c2 20-16 28-35 28s-35-8-35-26z', fur, shade),
    oval(25, -63, 16, 12, CREAM),
    eye(7, -78, pleased),
    eye(39, -78, pleased),
    cheek(-2, -65),
    cheek(46, -65, 0.8),
    pleased ? smile(25, -62, true, 0.75) : '',
    stroke('M25-69v4q-4 5-8 1M25-65q4 5 8 1', DARK, 2),
    softShape('M22-72h6l-3 3z', '#E8828C', 3),
  ].join('');
}

export function squirrel(pleased: boolean): string {
  const [fur, shade] = ['#E08A4C', '#C26C36'];
  const ear = (x: number, lean: number): string =>
    group(
      `translate(${x} -100) rotate(${lean})`,
      softShape('M-8 4q-2-16 8-28q10 12 8 28z', fur, 3),
      softShape('M-3 0q0-8 3-13q3 5 3 13z', PINK, 2),
    );
  const acorn = [
    shape('M-10-2h20q1 16-10 20q-11-4-10-20z', '#E8BC6C'),
    softShape('M-12-1c0-12 24-12 24 0z', '#7D5239', 3),
    stroke('M0-10l2-5', '#7D5239', 3),
  ];
  return [
    turned(
      pleased ? 7 : 0,
      -10,
      -8,
      shape('M-10-3c-44 0-50-34-38-62c4-10-2-14-10-10c-24 4-24-50 16-52c46-2 50 44 36 74z', shade),
      stroke('M-22-20c-22-18 8-50-4-76q-8-16-26-10', '#EDA468', 8),
    ),
    shape('M-18-22c0-24 14-40 24-44h26c16 22 16 66-8 66h-22q-20 0-20-22z', fur),
    oval(27, -31, 14, 23, CREAM),
    stroke('M-6-34c18-4 24 14 16 26', shade, 2.6),
    stroke('M4-4h16M30-4h10', shade, 8),
    ear(6, -14),
    ear(34, 12),
    shape('M-9-80c0-36 58-38 64-4c8 16-10 30-32 30s-32-8-32-26z', fur),
    shape('M14-58c0-16 14-18 22-18s20 0 19 6c-4 14-26 20-41 12z', CREAM),
    eye(16, -84, pleased),
    eye(43, -85, pleased, 0.9),
    cheek(6, -71),
    oval(35, -75, 4.4, 3.2, DARK),
    smile(34, -69, pleased, 0.8),
    group(pleased ? 'translate(58 -52) rotate(14)' : 'translate(44 -40)', ...acorn),
    stroke(pleased ? 'M14-44q18 10 36 0' : 'M12-44q8 14 24 12', shade, 9),
  ].join('');
}
