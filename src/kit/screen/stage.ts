import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measureStage, type Stage } from './stageLayout';

export function useStage(): Stage {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return useMemo(() => measureStage({ width, height }, insets), [width, height, insets]);
}
