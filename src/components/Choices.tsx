import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { AdultPressable } from './AdultPressable';
import { Icon } from './Icon';
import { Wrap } from './Panel';
import type { IconName } from './RoundButton';
import { Writing } from './Writing';

export type Choice<Value> = {
  readonly value: Value;
  readonly label: string;
  readonly testID: string;
  /** Marks a choice that needs a second thought: an icon for the eye, and words for a screen reader. */
  readonly caution?: { readonly icon: IconName; readonly words: string };
};

type ChoicesProps<Value> = {
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly chosen: Value;
  readonly onChoose: (value: Value) => void;
};

export function Choices<Value>({ label, choices, chosen, onChoose }: ChoicesProps<Value>): ReactElement {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {choices.map(({ value, label: name, testID, caution }) => (
        <AdultPressable
          key={testID}
          testID={testID}
          role="radio"
          aria-checked={value === chosen}
          aria-label={caution ? `${name}, ${caution.words}` : name}
          onPress={() => onChoose(value)}
          style={[styles.choice, value === chosen && styles.chosen]}
        >
          {value === chosen && <Icon name="checkmark" size={18} />}
          <Writing>{name}</Writing>
          {caution && <Icon name={caution.icon} size={16} />}
        </AdultPressable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s + SPACE.xs,
    borderRadius: SPACE.m,
    borderWidth: 2,
    borderColor: COLORS.lip,
  },
  chosen: { borderColor: FAMILIES.green.deep, backgroundColor: FAMILIES.green.tint },
});
