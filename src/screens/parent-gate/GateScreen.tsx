import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { useStage } from '@/kit/screen/stage';
import { useCornerStrings } from '@/kit/screen/strings';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import type { Key, Spot } from '@/services/gate/gate';
import { contains, placeAt, type Point } from '@/utils/geometry';

import { type RouteProps, useGo } from '../routes';
import { GateKey } from './GateKey';
import { ANSWERS, KEY, KEYPAD } from './measures';
import { useGateStrings } from './strings';
import { TypedDigits } from './TypedDigits';
import { useGate } from './useGate';

function covers(view: View | null | undefined, point: Point): boolean {
  return !!view && contains(view.getBoundingClientRect(), point);
}

function Locked({ seconds }: { readonly seconds: number }): ReactElement {
  const t = useGateStrings();
  return (
    <View testID="gate-locked" style={styles.locked}>
      <Icon name="lock-closed-outline" size={32} />
      <Writing kind="heading" role="alert" style={styles.centred}>
        {t('locked')}
      </Writing>
      <Writing kind="small" quiet style={styles.centred}>
        {t('secondsLeft', { seconds })}
      </Writing>
    </View>
  );
}

export function GateScreen({ route }: RouteProps<'Gate'>): ReactElement {
  const { target } = route.params;
  const go = useGo();
  const t = useGateStrings();
  const { safe, leftCorner } = useStage();
  const card = useRef<View>(null);
  const [keyViews] = useState(() => new Map<Key, View | null>());
  const [gate, choose] = useGate(spotAt);
  const { outcome, question, lockSeconds } = gate;
  const { typed } = question;

  function spotAt(point: Point): Spot {
    const key = [...keyViews.keys()].find((value) => covers(keyViews.get(value), point));
    return key ?? (covers(card.current, point) ? 'card' : 'outside');
  }

  function drawKey(value: Key, place?: number): ReactElement {
    return (
      <GateKey
        // Keyed by place, so that a keyboard's or a screen reader's focus outlives a wrong answer.
        key={place}
        ref={(view) => void keyViews.set(value, view)}
        value={value}
        gate={gate}
        onChoose={() => choose(value)}
      />
    );
  }

  useEffect(() => {
    // The target takes the gate's place, so going back never returns to an answered question.
    if (outcome === 'passed') go.replace(target);
    if (outcome === 'closed') go.back();
  }, [outcome, go, target]);
  useSystemBack(go.back);
  const backButton = useButtonRole(useCornerStrings()('back'), go.back);
  const { width, height } = (typed && lockSeconds === 0 ? KEYPAD : ANSWERS).card;

  return (
    <View testID="screen-gate" style={styles.screen}>
      <ScrollView style={placeAt(safe)} contentContainerStyle={styles.middle} alwaysBounceVertical={false}>
        <View
          ref={card}
          testID="gate-card"
          collapsable={false}
          style={[styles.card, { minWidth: Math.min(width, safe.width), minHeight: height }]}
        >
          {lockSeconds > 0 ? (
            <Locked seconds={lockSeconds} />
          ) : (
            <>
              <Writing kind="small" quiet style={styles.centred}>
                {t(gate.missed ? 'again' : 'title')}
              </Writing>
              <Writing
                kind="title"
                role="heading"
                aria-live="polite"
                testID="gate-question"
                style={styles.centred}
              >
                {t('question', { left: question.left, right: question.right })}
              </Writing>
              {typed && <TypedDigits firstDigit={gate.firstDigit} eraseKey={drawKey('erase')} />}
              <View style={[styles.keys, typed ? styles.keypad : styles.answers]}>
                {question.keys.map(drawKey)}
              </View>
              <Writing kind="small" quiet style={styles.centred}>
                {t(!gate.keysLit ? 'wait' : typed ? 'type' : 'choose')}
              </Writing>
            </>
          )}
        </View>
      </ScrollView>
      {/* A finger here is outside the card, which already closes the gate. */}
      <View testID="back" style={placeAt(leftCorner)} {...backButton}>
        <RoundButton size={leftCorner} icon="close" quiet />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.ground, userSelect: 'none' },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.s },
  card: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  centred: { textAlign: 'center' },
  locked: { alignItems: 'center', gap: SPACE.s },
  keys: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: SPACE.s,
  },
  answers: { gap: ANSWERS.gap },
  keypad: { gap: KEYPAD.gap, maxWidth: KEYPAD.columns * (KEY.width + KEYPAD.gap) },
});
