import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

import { FirstPicture } from './FirstPicture';
import { prepare } from './prepare';

const RETRY_MS = 3000;

async function loadLiveApp(): Promise<ComponentType> {
  try {
    return (await import('./LiveApp')).LiveApp;
  } catch {
    // A browser that loses its connection at this moment keeps the picture until it is back.
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return loadLiveApp();
  }
}

/** Paints a still Garden first, and only then loads navigation, gestures, motion and sound. */
export function Launch(): ReactElement | null {
  const [prepared, setPrepared] = useState(false);
  const [LiveApp, setLiveApp] = useState<ComponentType>();

  useEffect(() => {
    void prepare().then(() => setPrepared(true));
  }, []);

  useEffect(() => {
    if (!prepared) return;
    // The timer inside the frame callback runs once that frame is on the screen.
    requestAnimationFrame(() => setTimeout(() => void loadLiveApp().then((app) => setLiveApp(() => app))));
  }, [prepared]);

  if (LiveApp) return <LiveApp />;
  return prepared ? <FirstPicture /> : null;
}
