import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useShowing } from '../screen/showing';
import { useLater } from '../screen/useLater';
import { useSounding } from '../sound/director';
import { useAudible } from '../sound/sound';
import { useDirector } from '../sound/useDirector';
import type { Line } from '../voice/line';

const PAUSE_MS = 500;

type Naming = {
  /** The line that is being said. */
  readonly named: Line | undefined;
  readonly restart: () => void;
};

/** Names a menu's choices one after another, each once the voice has fallen quiet. It starts by itself. */
export function useNaming(names: readonly Line[]): Naming {
  const { speak } = useDirector();
  const [said, setSaid] = useState(0);
  const later = useLater();
  const running = [useShowing(), useAudible(), said <= names.length].every(Boolean);
  const sayNext = useLatestCallback(() => {
    speak(...names.slice(said, said + 1));
    setSaid(said + 1);
  });
  useEffect(() => {
    if (!running) return;
    const follow = (): void =>
      useSounding.getState().talking ? later.cancel() : later.after(PAUSE_MS, sayNext);
    follow();
    const stop = useSounding.subscribe(follow);
    return () => {
      stop();
      later.cancel();
    };
  }, [running, said, sayNext, later]);
  return { named: running ? names[said - 1] : undefined, restart: () => setSaid(0) };
}
