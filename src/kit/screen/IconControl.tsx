import type { ReactElement } from 'react';

import type { IconName } from '@/components/Glyph';
import { RoundButton } from '@/components/RoundButton';
import type { Box } from '@/utils/geometry';

import type { Label } from '../i18n/strings';
import { Tappable } from '../touch/Tappable';
import type { TargetRules } from '../touch/target';

type IconControlProps = Pick<TargetRules, 'ignoresSwipes' | 'shortTapOnly'> & {
  readonly box: Box;
  readonly icon: IconName;
  readonly label: Label;
  readonly testID: string;
  readonly onTap: () => void;
};

/** A round button that floats over play. */
export function IconControl({ icon, ...control }: IconControlProps): ReactElement {
  return (
    <Tappable {...control} onTop>
      {(pressed) => <RoundButton size={control.box} icon={icon} pressed={pressed} />}
    </Tappable>
  );
}
