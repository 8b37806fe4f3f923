import { type ReactElement, useMemo } from 'react';

import { Drawing } from '@/components/Drawing';
import { useOnShow } from '@/kit/screen/showing';
import { useLater } from '@/kit/screen/useLater';
import { useDirector } from '@/kit/sound/useDirector';

import { drawBackdrop } from '../art/backdrop';
import type { GardenLayout } from '../layout';
import { useDaylight } from '../useDaylight';
import { PLACE_SOUNDS } from './Hotspot';
import { PROP_SOUNDS } from './Prop';

/** Loading the sounds waits until the screen has been drawn. */
const WARM_AFTER_MS = 400;

export function Scenery({ layout }: { readonly layout: GardenLayout }): ReactElement {
  const daylight = useDaylight();
  const backdrop = useMemo(() => drawBackdrop(layout, daylight), [layout, daylight]);
  const { warm } = useDirector();
  const later = useLater();
  useOnShow(() => later.after(WARM_AFTER_MS, () => warm([...PLACE_SOUNDS, ...PROP_SOUNDS, 'bounce', 'tap'])));
  return <Drawing art={backdrop} fit="stretch" />;
}
