import type { ReactElement, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { Reanimated } from './Moving';

const ENGINE = { View: Animated.View };

export function MotionEngine({ children }: { readonly children: ReactNode }): ReactElement {
  return <Reanimated value={ENGINE}>{children}</Reanimated>;
}
