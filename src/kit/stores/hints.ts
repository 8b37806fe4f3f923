import * as v from 'valibot';

import { createSavedStore } from './savedStore';

/** The games, and `book`, whose gesture has been shown to the child. It is first read when one of them opens. */
export const hints = createSavedStore<{ shown: string[] }>({
  name: 'hints',
  schema: v.object({ shown: v.fallback(v.array(v.string()), []) }),
});
