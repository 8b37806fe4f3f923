import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { MotionEngine } from '@/kit/motion/MotionEngine';
import { openLoudspeaker } from '@/kit/sound/loudspeaker';
import { director } from '@/kit/sound/sound';
import { TouchSurface } from '@/kit/touch/TouchSurface';

import { keepDailyLimit } from './dailyLimit';
import { DuskFade } from './DuskFade';
import { replayEarlyTouch } from './earlyTouch';
import { keepOffline } from './keepOffline';
import { Navigator } from './Navigator';
import { followLanguage } from './pageLanguage';
import { preloadScreens } from './screenList';
import { startContent } from './startContent';

director.attach(openLoudspeaker());
followLanguage();

function start(): void {
  replayEarlyTouch();
  preloadScreens();
  import('@/games').then(({ loadGames }) => loadGames()).catch(() => undefined);
  startContent();
  keepOffline();
}

export function LiveApp(): ReactElement {
  useEffect(() => {
    // Both ways up. Tablets and browsers may refuse, and every screen also works upright.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
  }, []);
  useEffect(keepDailyLimit, []);

  return (
    <TouchSurface>
      <MotionEngine>
        <StatusBar hidden />
        <Navigator onReady={start} />
        <DuskFade />
      </MotionEngine>
    </TouchSurface>
  );
}
