import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, FAMILIES } from '@/constants/colors';
import { SPACE } from '@/constants/sizes';

import { AdultPressable } from './AdultPressable';
import type { IconName } from './Glyph';
import { Icon } from './Icon';
import { Wrap } from './Panel';
import { Writing } from './Writing';

export type Choice<Value> = {
  readonly value: Value;
  readonly label: string;
  readonly testID: string;
  readonly icon?: IconName;
  /** What a screen reader says, where the label and the icon are too terse. */
  readonly spoken?: string;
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
      {choices.map(({ value, label: name, testID, icon, spoken }) => (
        <AdultPressable
          key={testID}
          testID={testID}
          role="radio"
          aria-checked={value === chosen}
          aria-label={spoken}
          onPress={() => onChoose(value)}
          style={[styles.choice, value === chosen && styles.chosen]}
        >
          <Writing kind={value === chosen ? 'heading' : 'body'}>{name}</Writing>
          {icon && <Icon name={icon} size={14} />}
        </AdultPressable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACE.xs / 2,
    paddingHorizontal: SPACE.xs / 2,
    borderRadius: SPACE.m,
    borderWidth: 2,
    borderColor: COLORS.lip,
  },
  chosen: { borderColor: FAMILIES.green.deep, backgroundColor: FAMILIES.green.base },
});
