import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useId, useMemo } from 'react';

import { FITS, viewBoxOf } from '@/utils/art';

import type { DrawingProps } from './Drawing';
import { placeOrFill } from './placeOrFill';

function InlineSvg({ art, box, fit = 'contain', testID }: DrawingProps): ReactElement {
  const id = useId();
  // Gradient and clip ids are shared by the whole page, hidden screens included.
  const markup = useMemo(
    () => ({ __html: art.markup.replace(/\bid="|url\(#/g, `$&${id}`) }),
    [art.markup, id],
  );
  return (
    <svg
      aria-hidden
      data-testid={testID}
      viewBox={viewBoxOf(art)}
      preserveAspectRatio={FITS[fit]}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={placeOrFill(box)}
      dangerouslySetInnerHTML={markup}
    />
  );
}

/** A browser parses SVG itself, far quicker than React builds it one element at a time. */
export const Drawing = memo(InlineSvg, isEqual);
