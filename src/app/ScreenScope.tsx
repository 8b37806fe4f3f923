import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { IsShowingNow, Showing, useShowing } from '@/kit/screen/showing';
import { director } from '@/kit/sound/sound';
import { touches } from '@/kit/touch/touches';

import { CrashGuard } from './CrashGuard';

/** Comes before the screen, so that the last screen's sounds and fingers end before this one's begin. */
function FreshStart(): null {
  const showing = useShowing();
  useLayoutEffect(() => {
    if (!showing) return;
    director.hush();
    touches.settle();
  }, [showing]);
  return null;
}

export function ScreenScope({ children }: { readonly children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [isShowingNow] = useState(() => () => navigation.isFocused());
  return (
    <IsShowingNow value={isShowingNow}>
      <Showing value={useIsFocused()}>
        <FreshStart />
        <CrashGuard>{children}</CrashGuard>
      </Showing>
    </IsShowingNow>
  );
}
