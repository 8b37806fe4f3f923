import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { useButtonRole } from '@/kit/touch/useButtonRole';

import { ANSWER } from './measures';

type AnswerProps = {
  readonly ref: Ref<View>;
  readonly value: number;
  readonly awake: boolean;
  readonly pressed: boolean;
  /** For a screen reader or a keyboard. Fingers go through the gate's rules. */
  readonly onChoose: () => void;
};

export function Answer({ ref, value, awake, pressed, onChoose }: AnswerProps): ReactElement {
  const button = useButtonRole(String(value), onChoose);
  return (
    <View
      ref={ref}
      testID={`gate-answer-${value}`}
      collapsable={false}
      {...button}
      aria-disabled={!awake}
      style={[styles.answer, !awake && styles.asleep, pressed && styles.pressed]}
    >
      <Writing kind="heading">{value}</Writing>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    minWidth: ANSWER.width,
    minHeight: ANSWER.height,
    paddingHorizontal: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.s + SPACE.xs,
    borderWidth: 1.5,
    borderColor: COLORS.quietInk,
  },
  asleep: { opacity: 0.35 },
  pressed: { backgroundColor: COLORS.lip },
});
