import { dot, group, mirrored, oval, shape, softShape, stroke } from '@/utils/art';

import { DARK, MOUTH, TONGUE } from '../guides/art/features';
import { cheek, eye, rimmed, smile, turned } from './face';

export function stork(pleased: boolean): string {
  const [white, rim, red, dark] = ['#FFFFFF', '#C9C6D6', '#EE7458', '#55506A'];
  const wing = [
    softShape('M-14-82l-48 8l10 5l-8 7l14 1l-4 7l40-6z', dark, 4),
    rimmed('M16-76c-4-18-36-16-56 0q4 6 11 5q1 7 9 6q3 6 11 4c14 2 27-4 25-15z', white, rim),
  ];
  return [
    stroke('M-2-52l-2 26l2 24M-10-2h22', red, 4.6),
    stroke(pleased ? 'M10-52l4 26l-1 24M8-2h20' : 'M8-52l18 20l-32 4l-3 8', red, 4.6),
    rimmed(
      'M-46-72c16-24 44-22 58-18c8-4 4-14 1-26c-8-36 44-40 40-8c-2 12-14 14-14 24c4 34-8 52-40 52c-22 0-34-10-45-24z',
      white,
      rim,
    ),
    turned(pleased ? 42 : 0, 10, -76, ...wing),
    softShape(pleased ? 'M50-130l28-10l-26 17l26 2l-29 4z' : 'M50-129l29 12l-30 0z', red, 3.4),
    eye(37, -128, pleased, 0.85),
    cheek(29, -117, 0.8),
  ].join('');
}

export function tortoise(pleased: boolean): string {
  const [skin, skinShade, shell, seam] = ['#DDD07E', '#A99C4E', '#A9733F', '#84552F'];
  const lift = pleased ? -16 : 0;
  const leg = (x: number): string =>
    rimmed(`M${x}-26h20v16q6 2 4 10h-22q-4-12-2-26z`, skin, skinShade) +
    stroke(`M${x + 12}-4v3M${x + 18}-4v3`, skinShade, 2);
  return [
    stroke('M-26-18v13M4-18v13', skinShade, 14),
    softShape('M-60-28l-14 10l18-2z', skinShade, 4),
    stroke(`M24-28q22 0 26 ${lift - 18}`, skinShade, 25),
    stroke(`M24-28q22 0 26 ${lift - 18}`, skin, 21),
    leg(-52),
    leg(10),
    shape('M-62-28c-2-78 98-78 96 0z', seam),
    softShape('M-25-64l11-7l11 7v15l-11 7l-11-7z', '#E0AE66', 5),
    softShape(
      'M-34-63v15l-21 9q1-20 12-31zM6-63v15l21 9q-1-20-12-31zM-36-76l8-4l7 2l-9 6zM8-76l-8-4l-7 2l9 6z',
      shell,
      4,
    ),
    softShape('M-30-41l10 6h-25zM2-41l-10 6h25z', shell, 4),
    stroke('M-62-26h96', '#E0AE66', 11),
    group(
      `translate(54 ${lift - 56}) rotate(${pleased ? -10 : 0})`,
      rimmed('M-22 0c0-30 46-28 46 2c0 24-46 26-46-2z', skin, skinShade),
      eye(-4, -3, pleased, 0.85),
      eye(15, -3, pleased, 0.8),
      cheek(-11, 8, 0.75),
      smile(7, 7, pleased, 0.8),
    ),
  ].join('');
}

export function butterfly(pleased: boolean): string {
  const wings = [
    rimmed('M4-52c22-6 52 4 46 26c-6 22-40 16-46-26z', '#F9C85E', '#E8A63C'),
    dot(32, -32, 7.5, '#FFF4E0'),
    rimmed('M4-58c8-50 66-66 66-28c0 26-32 38-66 28z', '#F58FB8', '#E06C9E'),
    dot(47, -85, 12, '#FFF4E0'),
    dot(47, -85, 6, '#A48BF2'),
    dot(30, -66, 4.5, '#FFF4E0'),
  ];
  return group(
    pleased ? 'translate(0 -20) rotate(8 0 -60)' : 'translate(0 -4)',
    mirrored(turned(pleased ? -9 : 4, 0, -56, ...wings)),
    oval(0, -44, 9.5, 28, '#8A6FE6'),
    stroke('M-7-46q7 4 14 0M-6-33q6 4 12 0', '#C9BBF8', 3),
    mirrored(stroke('M6-98q2-14 10-18', '#6F56C4', 2.8), dot(17, -117, 4.4, '#6F56C4')),
    dot(0, -82, 21, '#A48BF2'),
    dot(0, -82, 19, '#FFE9CF'),
    mirrored(eye(8, -85, pleased, 0.68), cheek(12, -76, 0.55)),
    smile(0, -77, pleased, 0.65),
  );
}

/** Darker and bluer than any lawn. */
export function frog(pleased: boolean): string {
  const [skin, shade] = ['#55B273', '#37905A'];
  const foot = (x: number, y: number): string =>
    stroke(`M${x} ${y}l-7 6M${x} ${y}l1 7M${x} ${y}l9 5`, shade, 6);
  const mouth = pleased
    ? softShape('M-20-60q20 6 40 0q-4 17-20 17t-20-17z', MOUTH, 2) +
      shape('M-10-46q10-10 20 0q-10 6-20 0z', TONGUE)
    : stroke('M-20-59q20 16 40 0', DARK, 2.8);
  return group(
    `translate(0 ${pleased ? -16 : 0})`,
    mirrored(
      turned(pleased ? 36 : 0, 20, -20, shape('M18-10c0-34 42-44 40-18q-2 18-22 24z', shade), foot(48, -9)),
    ),
    oval(0, -30, 33, 28, skin),
    oval(0, -24, 20, 20, '#F1F5C4'),
    mirrored(
      pleased
        ? stroke('M26-38q18 2 28-10', skin, 10) + turned(-130, 54, -48, foot(54, -48))
        : stroke('M26-36q0 14-7 26', skin, 10) + foot(18, -10),
    ),
    oval(0, -64, 45, 27, skin),
    mirrored(dot(23, -88, 17, skin), dot(23, -88, 12, '#fff'), eye(22, -87, pleased, 1.1), cheek(33, -62)),
    mirrored(dot(4, -69, 1.5, shade)),
    mouth,
  );
}
