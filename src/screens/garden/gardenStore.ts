import * as v from 'valibot';

import { createSavedStore } from '@/kit/stores/savedStore';

import { type Bed, CROPS, FIRST_BED, WATERINGS_TO_RIPEN } from './bed';

/** The flower bed as the child left it, and whether the guides have said who they are. */
export const gardenStore = createSavedStore<Bed & { readonly introduced: boolean }>({
  name: 'garden',
  schema: v.object({
    crop: v.fallback(v.picklist(CROPS), FIRST_BED.crop),
    waterings: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(WATERINGS_TO_RIPEN)), 0),
    introduced: v.fallback(v.boolean(), false),
  }),
});
