import { type ReactElement, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { useStage } from '@/kit/screen/stage';
import { useLater } from '@/kit/screen/useLater';
import type { Finger } from '@/kit/touch/router';
import { touches } from '@/kit/touch/touches';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import { useTouchTarget } from '@/kit/touch/useTouchTarget';
import { HOLD_MS, keepsHold } from '@/services/gate/hold';
import { placeAt } from '@/utils/geometry';

import { useGrownUpStrings } from './cornerStrings';
import { HoldRing } from './HoldRing';

const HINT_MS = 3000;

/** The way to the parent question: a hold for a finger, a plain action for a screen reader or a keyboard. */
export function GrownUpCorner({ onHeld }: { readonly onHeld?: () => void }): ReactElement {
  const { leftCorner, rightCorner } = useStage();
  const t = useGrownUpStrings();
  const [holding, setHolding] = useState(false);
  const [hinting, setHinting] = useState(false);
  const holdTimer = useLater();
  const hintTimer = useLater();

  function letGo(): void {
    holdTimer.cancel();
    setHolding(false);
  }

  function beginHold(finger: Finger): void {
    if (!keepsHold({ phase: 'down', finger, fingersDown: touches.fingersDown() })) return;
    setHolding(true);
    holdTimer.after(HOLD_MS, () => {
      setHolding(false);
      onHeld?.();
    });
  }

  const view = useTouchTarget({
    onTop: true,
    onDown: beginHold,
    onEnd(_finger, ending) {
      letGo();
      if (ending !== 'tap') return;
      setHinting(true);
      hintTimer.after(HINT_MS, () => setHinting(false));
    },
  });
  const cancel = useLatestCallback(letGo);
  useEffect(() => touches.watch((news) => keepsHold(news) || cancel()), [cancel]);
  const button = useButtonRole(t('label'), () => onHeld?.());
  const left = leftCorner.x + leftCorner.width;

  return (
    <>
      <View ref={view} testID="grown-up" collapsable={false} style={placeAt(leftCorner)} {...button}>
        {holding && <HoldRing />}
        <RoundButton size={leftCorner} icon="person" pressed={holding} quiet />
      </View>
      {hinting && (
        <View style={[styles.hint, { left, top: leftCorner.y + SPACE.l, maxWidth: rightCorner.x - left }]}>
          <Writing kind="small" testID="grown-up-hint">
            {t('hint')}
          </Writing>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
});
