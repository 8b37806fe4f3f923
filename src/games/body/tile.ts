import { alteredElaArt, art, COLORS, dot, group } from '@/kit/pure';

/** Her hair and fingers may leave the disc, but her dress ends at its edge. */
const SHOWN = 'M-50-50h100v82H37.5A48 48 0 0 1-37.5 32H-50z';
const ELA = alteredElaArt('rhymeWiggle', { eyes: 'open' }, { farForearm: { rotate: 115 } });

/** Ela shows her face and hands. */
export const TILE = art(
  [-50, -50, 100, 100],
  `<defs><clipPath id="body-tile"><path d="${SHOWN}"/></clipPath></defs>`,
  dot(0, 2, 48, COLORS.card),
  `<g clip-path="url(#body-tile)">${group('translate(0 87) scale(.4)', ELA.markup)}</g>`,
);
