import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import { StageProvider } from '@/kit/screen/stage';
import { createAudioOutput } from '@/kit/sound/audioOutput';
import { director } from '@/kit/sound/sound';
import { TouchSurface } from '@/kit/touch/TouchSurface';

import { keepDailyLimit } from './dailyLimit';
import { DuskFade } from './DuskFade';
import { keepOffline } from './keepOffline';
import { Navigator } from './Navigator';
import { followLanguage } from './pageLanguage';
import { prepare } from './prepare';
import { startContent } from './startContent';

preventAutoHideAsync().catch(() => undefined);
director.attach(createAudioOutput());
followLanguage();

function onFirstScreen(): void {
  hideSplash();
  startContent();
  keepOffline();
}

function Screens(): ReactElement {
  useEffect(keepDailyLimit, []);
  return (
    <TouchSurface>
      <StatusBar hidden />
      <StageProvider>
        <Navigator onReady={onFirstScreen} />
      </StageProvider>
      <DuskFade />
    </TouchSurface>
  );
}

/** The splash screen stays up until the saved records are read and the first screen is drawn. */
export function Root(): ReactElement | null {
  const [prepared, setPrepared] = useState(false);
  useEffect(() => {
    // Both ways up. Tablets and browsers may refuse, and every screen also works upright.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => undefined);
    void prepare().then(() => setPrepared(true));
  }, []);
  return prepared ? <Screens /> : null;
}
