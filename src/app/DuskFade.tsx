import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { Move } from '@/kit/motion/moves';
import { Moving } from '@/kit/motion/Moving';
import { Showing } from '@/kit/screen/showing';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { Dimmer } from '@/screens/times-up/Dimmer';

import { type Dusk, FADE_MS, useDusk } from './dailyLimit';

const MOVES: Record<Dusk['phase'], Move> = {
  falling: { frames: [{ opacity: 0 }, { opacity: 1 }], ms: FADE_MS - 100 },
  // It holds while the screens change places beneath it.
  lifting: { frames: [{ opacity: 1 }, { opacity: 1, at: 0.3 }, { opacity: 0 }], ms: 1000 },
};

function Veil({ phase, dimness }: Dusk): ReactElement {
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
        <Dimmer dimness={dimness} />
      </View>
    </Moving>
  );
}

/** The fade from play to Time's Up. It lies over every screen, and takes touches and Android's Back while it falls. */
export function DuskFade(): ReactElement | null {
  const dusk = useDusk();
  return (
    dusk && (
      <Showing value>
        <Veil {...dusk} />
      </Showing>
    )
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: COLORS.night },
  untouchable: { pointerEvents: 'none' },
});
