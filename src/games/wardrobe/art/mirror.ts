import { type Art, art, bobiArt, type Box, dot, group, inset, shape, type Size, stroke } from '@/kit/pure';

import { type OutingId, outingOf } from '../outings';
import { stepOf } from '../outings/outing';
import { weatherOver } from './scenery';
import { at, heart, PINK, WHITE, YELLOW } from './shapes';

/** The mirror always shows at least this much of a scene, in the scene's own units. */
const SEEN: Size = { width: 330, height: 330 };
const FRAME = 17;

function arch({ x, y, width, height }: Box): string {
  const [top, foot] = [width * 0.42, width * 0.09];
  const [right, bottom] = [x + width, y + height];
  return `M${x} ${y + top}Q${x} ${y} ${x + top} ${y}H${right - top}Q${right} ${y} ${right} ${y + top}V${bottom - foot}Q${right} ${bottom} ${right - foot} ${bottom}H${x + foot}Q${x} ${bottom} ${x} ${bottom - foot}Z`;
}

/** The mirror in its frame, with an outing's two toys in the glass. */
export function mirrorArt(id: OutingId, size: Size): Art {
  const { backdrop, overhead, weather, toys } = outingOf(id);
  const scale = Math.max(SEEN.width / size.width, SEEN.height / size.height);
  const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
  const bounds = { x: -width / 2, y: 112 - height, width, height };
  const glass = inset(bounds, FRAME);
  const things = toys.map((toy, index) => {
    const patient = toy.seatsBobi ? group('translate(0 -12) scale(.7)', bobiArt('sit').markup) : '';
    return group(
      `translate(${index ? 76 : -70} 70) scale(.72)`,
      stepOf(toy, toy.inMirror ?? 0).look,
      patient,
    );
  });
  const glint = `M${glass.x} ${glass.y + 190}l190-190h44l-234 234ZM${glass.x} ${glass.y + 250}l250-250h12l-262 262Z`;
  const inGlass = [
    backdrop,
    group(`translate(-52 ${Math.max(glass.y + 62, -200)}) scale(.72)`, overhead),
    ...things,
    weather ? weatherOver(glass, weather) : '',
    shape(glint, WHITE, 0.14),
  ];
  return art(
    [bounds.x, bounds.y, width, height],
    shape(arch(bounds), YELLOW.deep),
    shape(arch(inset(bounds, 4)), '#F8D56B'),
    `<clipPath id="glass"><path d="${arch(glass)}"/></clipPath><g clip-path="url(#glass)">${inGlass.join('')}</g>`,
    stroke(arch(glass), YELLOW.deep, 3),
    at(0, bounds.y + 17, dot(0, 0, 17, YELLOW.deep), heart(0, 1, 11, PINK.tint)),
  );
}
