import { Platform } from 'react-native';

import { loadGames } from '@/games';
import { useOnShow } from '@/kit/screen/showing';
import { useLater } from '@/kit/screen/useLater';

import { useGo } from '../routes';

/** The tent's own first frames come first. */
const PREPARE_AFTER_MS = 250;

/** Has the games drawn unseen while the child chooses. Apart from the tent, so that the tiles never render again for it. */
export function PrepareGames(): null {
  const go = useGo();
  const later = useLater();
  useOnShow(() =>
    later.after(PREPARE_AFTER_MS, async () => {
      await loadGames();
      // Thirteen hidden games cost a phone native views and battery, which cannot be weighed without one.
      if (Platform.OS === 'web') go.prepare('Game', { id: null });
    }),
  );

  return null;
}
