import { type Box, placeAt } from '@/utils/geometry';

const WHOLE_PARENT = { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' } as const;

type Placing = (ReturnType<typeof placeAt> | typeof WHOLE_PARENT) & { pointerEvents: 'none' };

/** The style of a picture that takes no touches, on its box or over its whole parent. */
export function placeOrFill(box: Box | undefined): Placing {
  return { ...(box ? placeAt(box) : WHOLE_PARENT), pointerEvents: 'none' };
}
