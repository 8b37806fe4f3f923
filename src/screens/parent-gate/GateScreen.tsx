import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/sizes';
import { useStage } from '@/kit/screen/stage';
import { useCornerStrings } from '@/kit/screen/strings';
import { useSystemBack } from '@/kit/screen/useSystemBack';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import type { Spot } from '@/services/gate/gate';
import { distanceToBox, placeAt, type Point } from '@/utils/geometry';

import { type RouteProps, useGo } from '../routes';
import { Answer } from './Answer';
import { ANSWER, CARD } from './measures';
import { useGateStrings } from './strings';
import { useGate } from './useGate';

function covers(view: View | null | undefined, point: Point): boolean {
  return !!view && distanceToBox(point, view.getBoundingClientRect()) === 0;
}

export function GateScreen({ route }: RouteProps<'Gate'>): ReactElement {
  const { target } = route.params;
  const go = useGo();
  const t = useGateStrings();
  const { safe, leftCorner } = useStage();
  const card = useRef<View>(null);
  const answerViews = useRef<(View | null)[]>([]);
  const [gate, choose] = useGate(spotAt);
  const { outcome, question, lock, lockSeconds, awake, pressed } = gate;

  function spotAt(point: Point): Spot {
    const answer = question.answers.find((_, place) => covers(answerViews.current[place], point));
    return answer ?? (covers(card.current, point) ? 'card' : 'outside');
  }

  useEffect(() => {
    // The target takes the gate's place, so going back never returns to an answered question.
    if (outcome === 'passed') go.replace(target);
    if (outcome === 'closed') go.back();
  }, [outcome, go, target]);
  useSystemBack(go.back);
  const backButton = useButtonRole(useCornerStrings()('back'), go.back);

  return (
    <View testID="screen-gate" style={styles.screen}>
      <ScrollView style={placeAt(safe)} contentContainerStyle={styles.middle} alwaysBounceVertical={false}>
        <View ref={card} testID="gate-card" collapsable={false} style={styles.card}>
          <Writing kind="small" quiet style={styles.centred}>
            {t(lock.failures > 0 && !lock.until ? 'again' : 'title')}
          </Writing>
          {lock.until ? (
            <View testID="gate-locked" style={styles.locked}>
              <Writing kind="heading" role="alert" style={styles.centred}>
                {t('locked')}
              </Writing>
              <Writing kind="small" quiet style={styles.centred}>
                {t('secondsLeft', { seconds: lockSeconds })}
              </Writing>
            </View>
          ) : (
            <>
              <Writing
                kind="title"
                role="heading"
                aria-live="polite"
                testID="gate-question"
                style={styles.centred}
              >
                {t('question', { left: question.left, right: question.right })}
              </Writing>
              <View style={styles.answers}>
                {question.answers.map((value, place) => (
                  <Answer
                    // Keyed by place, so that a keyboard's or a screen reader's focus outlives a wrong answer.
                    key={place}
                    ref={(view) => void (answerViews.current[place] = view)}
                    value={value}
                    awake={awake}
                    pressed={pressed === value}
                    onChoose={() => choose(value)}
                  />
                ))}
              </View>
              <Writing kind="small" quiet style={styles.centred}>
                {t(awake ? 'choose' : 'wait')}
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
    minWidth: CARD.width,
    maxWidth: '100%',
    minHeight: CARD.height,
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  centred: { textAlign: 'center' },
  locked: { gap: SPACE.s },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: ANSWER.gap,
    marginVertical: SPACE.s,
  },
});
