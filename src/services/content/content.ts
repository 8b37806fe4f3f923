import { useForeground } from '@/kit/stores/foreground';
import { settings } from '@/kit/stores/settings';

import { BASE_URL } from './baseUrl';
import { files } from './files';
import { createLibrary, PATIENCE } from './library';
import { network } from './network';
import { createSavedList } from './savedList';

export const content = createLibrary({
  ...PATIENCE,
  baseUrl: BASE_URL,
  files,
  list: createSavedList(),
  network,
  settings,
  foreground: useForeground,
  now: () => Date.now(),
});
