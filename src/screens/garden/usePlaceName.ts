import { useState } from 'react';

import type { Line } from '@/kit/voice/line';

import type { Place } from './layout';
import { cueFor } from './talk';

/** The line with which a guide names this place, for its screen to announce. */
export function usePlaceName(place: Place): Line {
  return useState(() => cueFor(place).line)[0];
}
