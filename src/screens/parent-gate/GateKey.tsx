import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Writing } from '@/components/Writing';
import { COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';
import { useButtonRole } from '@/kit/touch/useButtonRole';
import type { Gate, Key } from '@/services/gate/gate';

import { KEY } from './measures';
import { useGateStrings } from './strings';

type GateKeyProps = {
  readonly ref: Ref<View>;
  readonly value: Key;
  readonly gate: Gate;
  /** For a screen reader or a keyboard. Fingers go through the gate's rules. */
  readonly onChoose: () => void;
};

export function GateKey({ ref, value, gate, onChoose }: GateKeyProps): ReactElement {
  const t = useGateStrings();
  const erases = value === 'erase';
  const button = useButtonRole(erases ? t('erase') : String(value), onChoose);
  return (
    <View
      ref={ref}
      testID={erases ? 'gate-erase' : `gate-${gate.question.typed ? 'key' : 'answer'}-${value}`}
      collapsable={false}
      {...button}
      aria-disabled={!gate.keysLit}
      style={[
        styles.key,
        !erases && styles.outlined,
        !gate.keysLit && styles.unlit,
        gate.pressed === value && styles.pressed,
      ]}
    >
      {erases ? <Icon name="backspace-outline" size={28} /> : <Writing kind="heading">{value}</Writing>}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: KEY.width,
    minHeight: KEY.height,
    paddingHorizontal: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.s + SPACE.xs,
  },
  outlined: { borderWidth: 1.5, borderColor: COLORS.quietInk },
  unlit: { opacity: 0.35 },
  pressed: { backgroundColor: COLORS.lip },
});
