import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { Showing } from '@/kit/screen/showing';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { Dimmer } from '@/screens/sleep/Dimmer';
import { useTimeSince } from '@/screens/sleep/useTimeSince';
import { dimnessAt } from '@/screens/sleep/windDown';
import type { Moment } from '@/utils/moment';

import { type Dusk, FADE_MS, useDusk } from './dailyLimit';
import { useEvening } from './evening';

const MOVES: Record<Dusk['phase'], Move> = {
  falling: { frames: [{ opacity: 0 }, { opacity: 1 }], ms: FADE_MS - 100 },
  // It holds while the screens change places beneath it.
  lifting: { frames: [{ opacity: 1 }, { opacity: 1, at: 0.3 }, { opacity: 0 }], ms: 1000 },
};

const WARMING: Move = { frames: [{ opacity: 0 }, { opacity: 1 }], ms: 6000 };

function EveningLight(): ReactElement {
  return (
    <Moving move={WARMING}>
      <View testID="evening-light" style={[styles.warm, styles.untouchable]} />
    </Moving>
  );
}

/** Darker than Sleep Time's own dimming, since plain night is lighter than its sky. */
function SleepShade({ since }: { readonly since: Moment }): ReactElement {
  return <Dimmer dimness={1 - 0.7 * (1 - dimnessAt(useTimeSince(since)))} testID="dusk-shade" />;
}

function Veil({ phase, end }: Dusk): ReactElement {
  const falling = phase === 'falling';
  useSystemBack(falling ? () => undefined : undefined);
  useEffect(() => {
    if (falling) return;
    const timer = setTimeout(() => useDusk.setState(null, true), MOVES.lifting.ms);
    return () => clearTimeout(timer);
  }, [falling]);

  return (
    <Moving move={MOVES[phase]}>
      <View testID="dusk" style={[styles.night, !falling && styles.untouchable]}>
        {end.sleepSince && <SleepShade since={end.sleepSince} />}
      </View>
    </Moving>
  );
}

/**
 * The warm light of the last two minutes, and the fade from play to Time's Up. They lie over every screen, and the fade
 * takes touches and Android's Back while it falls.
 */
export function DuskFade(): ReactElement {
  const dusk = useDusk();
  return (
    <Showing value>
      {useEvening() && <EveningLight />}
      {dusk && <Veil {...dusk} />}
    </Showing>
  );
}

const styles = StyleSheet.create({
  // Thin enough that colours, which the games teach, stay themselves.
  warm: { flex: 1, backgroundColor: 'rgba(255, 138, 40, 0.17)' },
  night: { flex: 1, backgroundColor: COLORS.night },
  untouchable: { pointerEvents: 'none' },
});
