import type { ReactElement } from 'react';
import { View } from 'react-native';

import { atOrigin, COLORS, FAMILIES, inset, placeAt, type Size } from '@/kit';

import { nicheOf, nicheRadius } from '../art/room';

/** Marks the cubby or seat that it fills as the chosen one. */
export function ChosenRing({ size }: { readonly size: Size }): ReactElement {
  const box = atOrigin(size);
  const ring = Math.min(size.width, size.height) * 0.05;
  return (
    <View
      style={{
        ...placeAt(inset(nicheOf(box), -ring / 2)),
        borderRadius: nicheRadius(box) + ring / 2,
        // A border, since Android before 9 draws no box shadow.
        borderWidth: ring,
        borderColor: FAMILIES.purple.deep,
        backgroundColor: COLORS.card,
      }}
    />
  );
}
