import { type Art, art, COLORS, dot, FAMILIES, group, oval, shape, slab, stroke } from '@/kit/pure';

import type { Step } from '../rules';

const { pink, blue, green, orange } = FAMILIES;

function tool(tilt: number, ...shapes: string[]): Art {
  return art([-50, -50, 100, 100], group(`rotate(${tilt})`, ...shapes));
}

function bubble(x: number, y: number, radius: number): string {
  return (
    dot(x, y, radius, '#A9DBF3') +
    dot(x, y, radius - 1.8, '#EAF7FD') +
    dot(x - radius / 3, y - radius / 3, radius / 4, COLORS.card)
  );
}

export const TOOLS: Readonly<Record<Step, Art>> = {
  soap: tool(
    -12,
    slab(-40, -12, 80, 48, 20, pink.deep),
    slab(-40, -16, 80, 42, 20, pink.base),
    oval(0, 5, 22, 10, '#FAB9D3'),
    bubble(-20, -20, 13),
    bubble(2, -28, 9),
    bubble(26, -30, 11),
  ),
  scrub: tool(
    -12,
    slab(-41, -10, 82, 40, 12, green.deep),
    slab(-42, -28, 84, 46, 14, '#F8D254'),
    ...[
      [-26, -12, 5],
      [-6, -16, 3.5],
      [22, -13, 6],
      [-14, 5, 4],
      [8, 2, 5],
      [29, 7, 3],
    ].map(([x = 0, y = 0, radius = 0]) => dot(x, y, radius, '#E2B433')),
  ),
  rinse: tool(
    20,
    stroke('M0-22q0-22 20-20l12 3', blue.deep, 11),
    shape('M-28 0a28 27 0 0 1 56 0z', blue.base),
    slab(-32, -4, 64, 11, 5.5, blue.deep),
    stroke('M-14-10q3-7 9-9', COLORS.card, 4, 0.6),
    stroke('M-21 16l-3 8M-27 32l-2 6M-7 16l-1 11M-9 35v7M7 16l1 11M9 35v7M21 16l3 8M27 32l2 6', '#7CC8EE', 5),
  ),
  dry: tool(
    -8,
    slab(-26, -36, 60, 76, 10, orange.deep),
    slab(-34, -38, 60, 66, 10, orange.base),
    shape('M-34 4h60v7h-60zM-34 15h60v3.5h-60z', '#FFF6E6'),
    stroke('M-26 28v6M-15 28v6M-4 28v6M7 28v6M18 28v6', orange.base, 4),
    stroke('M-24-26v16', '#FFF6E6', 4, 0.6),
  ),
};
