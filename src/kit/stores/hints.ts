import * as v from 'valibot';

import { createSavedStore } from './savedStore';

/** The games whose drag or rub has been shown to the child. It is first read when such a game opens. */
export const hints = createSavedStore<{ shown: string[] }>({
  name: 'hints',
  schema: v.object({ shown: v.fallback(v.array(v.string()), []) }),
});
