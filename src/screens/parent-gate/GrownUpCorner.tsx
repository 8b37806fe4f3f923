import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { RoundButton } from '@/components/RoundButton';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import { settings } from '@/kit/stores/settings';
import type { TouchNews } from '@/kit/touch/router';
import { touches } from '@/kit/touch/touches';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { HOLD_MS, keepsHold } from '@/services/gate/hold';
import { placeAt } from '@/utils/geometry';

import { useGrownUpStrings } from './cornerStrings';
import { HoldRing } from './HoldRing';

const NOTE_MS = { hold: 3000, oneFinger: 4000, limit: 7000 } as const;
/** As a share of the corner's touch area, which is wider than the icon. */
const ICON_ENDS_AT = 0.76;

/** An object, so that the same note shown again starts its time again. */
type Note = { readonly about: keyof typeof NOTE_MS };

/** A parent who has never opened Settings does not know that a limit is running. */
function firstNote(): Note | null {
  const { settingsOpened, dailyLimitMin } = settings.use.getState();
  return settingsOpened || dailyLimitMin === null ? null : { about: 'limit' };
}

/** A thin strip along the top edge, above the Garden's places. It takes no touches. */
function CornerNote({ about }: Note): ReactElement {
  const { leftCorner, rightCorner } = useStage();
  const t = useGrownUpStrings();
  const minutes = settings.use((state) => state.dailyLimitMin ?? 0);
  const x = leftCorner.x + leftCorner.width * ICON_ENDS_AT;
  return (
    <View style={[styles.beside, { left: x, top: leftCorner.y, width: rightCorner.x - x }]}>
      <View style={styles.note}>
        <Writing kind="small" testID={about === 'limit' ? 'limit-note' : 'grown-up-hint'}>
          {t(about, { minutes })}
        </Writing>
      </View>
    </View>
  );
}

type GrownUpCornerProps = {
  readonly onHeld?: () => void;
  /** On a darkened screen, the note about the limit waits for a touch. */
  readonly inTheDark?: boolean;
};

/** The way to the parent question: a hold for a finger, a plain action for a screen reader or a keyboard. */
export function GrownUpCorner({ onHeld, inTheDark = false }: GrownUpCornerProps): ReactElement {
  const { leftCorner } = useStage();
  const t = useGrownUpStrings();
  const [holding, setHolding] = useState(false);
  const [note, setNote] = useState(inTheDark ? null : firstNote);
  const noteWaits = useRef(inTheDark);
  const holdTimer = useLater();

  function letGo(): void {
    holdTimer.cancel();
    setHolding(false);
  }

  function open(): void {
    letGo();
    setNote(null);
    onHeld?.();
  }

  const view = useTouchTarget({
    onTop: true,
    onDown() {
      if (touches.fingersDown() > 1) return setNote({ about: 'oneFinger' });
      setHolding(true);
      holdTimer.after(HOLD_MS, open);
    },
    onEnd(_finger, ending) {
      letGo();
      if (ending === 'tap') setNote((shown) => (shown?.about === 'oneFinger' ? shown : { about: 'hold' }));
    },
  });
  const onAnyTouch = useLatestCallback((news: TouchNews) => {
    if (noteWaits.current) setNote(firstNote());
    noteWaits.current = false;
    if (keepsHold(news)) return;
    if (holding && news.fingersDown > 1) setNote({ about: 'oneFinger' });
    letGo();
  });
  useEffect(() => touches.watch(onAnyTouch), [onAnyTouch]);
  useEffect(() => {
    if (!note) return;
    const timer = setTimeout(() => setNote(null), NOTE_MS[note.about]);
    return () => clearTimeout(timer);
  }, [note]);
  const button = useButtonRole(t('label'), open);

  return (
    <>
      <View ref={view} testID="grown-up" collapsable={false} style={placeAt(leftCorner)} {...button}>
        {holding && <HoldRing size={leftCorner} />}
        <RoundButton size={leftCorner} icon="person" pressed={holding} quiet />
      </View>
      {note && <CornerNote {...note} />}
    </>
  );
}

const styles = StyleSheet.create({
  beside: {
    position: 'absolute',
    alignItems: 'flex-start',
    paddingTop: SPACE.xs,
    pointerEvents: 'none',
  },
  note: {
    paddingVertical: SPACE.xs / 2,
    paddingHorizontal: SPACE.s,
    borderRadius: SPACE.s + SPACE.xs,
    // The square corner points at the icon.
    borderBottomLeftRadius: 0,
    backgroundColor: COLORS.card,
  },
});
