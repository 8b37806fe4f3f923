import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measureStage, type Stage } from './stageLayout';

const StageContext = createContext(measureStage(Dimensions.get('window')));

/** Measures the screen once for the whole app. */
export function StageProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const stage = useMemo(() => measureStage({ width, height }, insets), [width, height, insets]);
  return <StageContext value={stage}>{children}</StageContext>;
}

export function useStage(): Stage {
  return use(StageContext);
}
