import { type ReactElement, useId, useMemo } from 'react';

import { FITS, viewBoxOf } from '@/utils/art';
import { placeAt } from '@/utils/geometry';

import type { DrawingProps } from './Drawing';

const WHOLE_PARENT = { position: 'absolute', left: 0, top: 0, width: '100%', height: '100%' } as const;

/** A browser parses SVG itself, far quicker than React builds it one element at a time. */
export function Drawing({ art, box, fit = 'contain' }: DrawingProps): ReactElement {
  const id = useId();
  // Gradient and clip ids are shared by the whole page, hidden screens included.
  const markup = useMemo(
    () => ({ __html: art.markup.replace(/\bid="|url\(#/g, `$&${id}`) }),
    [art.markup, id],
  );
  return (
    <svg
      aria-hidden
      viewBox={viewBoxOf(art)}
      preserveAspectRatio={FITS[fit]}
      style={{ ...(box ? placeAt(box) : WHOLE_PARENT), pointerEvents: 'none' }}
      dangerouslySetInnerHTML={markup}
    />
  );
}
