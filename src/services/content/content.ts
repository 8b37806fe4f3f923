import { useForeground } from '@/kit/stores/foreground';
import { settings } from '@/kit/stores/settings';

import { BASE_URL } from './baseUrl';
import { files } from './files';
import { createLibrary } from './library';
import { network } from './network';
import { RETRY_POLICY } from './retryPolicy';
import { createSavedList } from './savedList';

export const content = createLibrary({
  retry: RETRY_POLICY,
  baseUrl: BASE_URL,
  files,
  list: createSavedList(),
  network,
  settings,
  foreground: useForeground,
  now: () => Date.now(),
});
