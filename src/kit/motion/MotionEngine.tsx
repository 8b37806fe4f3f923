import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

import { Reanimated } from './Moving';

// Lighter to mount than `Animated.View`, which also looks for shared values and layout animations.
const ENGINE = { View: createCSSAnimatedComponent(View) };

export function MotionEngine({ children }: { readonly children: ReactNode }): ReactElement {
  return <Reanimated value={ENGINE}>{children}</Reanimated>;
}
