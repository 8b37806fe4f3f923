import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { ShowingScope } from '@/kit/screen/ShowingScope';
import { director } from '@/kit/sound/sound';
import { touches } from '@/kit/touch/touches';

import { CrashGuard } from './CrashGuard';
import { isDuskFalling } from './dailyLimit';

/** Comes before the screen, so that the last screen's sounds and fingers end before this one's begin. */
function FreshStart({ focused }: { readonly focused: boolean }): null {
  useLayoutEffect(() => {
    if (!focused) return;
    director.hush();
    touches.settle();
    // A screen that a timer brings up during the fade to Time's Up stays silent.
    if (isDuskFalling()) director.fadeOut(0);
  }, [focused]);
  return null;
}

export function ScreenScope({ children }: { readonly children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  // Once the day's play is fading, a screen takes no touches and starts no sounds.
  const [isShowingNow] = useState(() => () => navigation.isFocused() && !isDuskFalling());
  const focused = useIsFocused();
  return (
    <ShowingScope showing={focused} isShowingNow={isShowingNow}>
      <FreshStart focused={focused} />
      <CrashGuard>{children}</CrashGuard>
    </ShowingScope>
  );
}
