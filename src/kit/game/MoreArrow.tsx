import type { ReactElement } from 'react';

import { Drawing } from '@/components/Drawing';
import { COLORS } from '@/constants/colors';
import { type Art, art, dot, group, stroke } from '@/utils/art';
import type { Box } from '@/utils/geometry';

import { declareStrings } from '../i18n/strings';
import { useThrottle } from '../screen/throttle';
import { useStage } from '../screen/stage';
import { Tappable } from '../touch/Tappable';
import { moreArrowBox } from './gameLayout';

const useStrings = declareStrings('pages', { en: { more: 'Next page' }, tr: { more: 'Sonraki sayfa' } });

function drawArrow(sunk: number): Art {
  return art(
    [-50, -50, 100, 100],
    dot(0, 3, 43, '#D9A62B'),
    group(
      `translate(0 ${sunk - 3})`,
      dot(0, 0, 43, COLORS.gold),
      stroke('M-19 0h38M3-17l17 17l-17 17', COLORS.ink, 9),
    ),
  );
}

const RAISED = drawArrow(0);
const SUNK = drawArrow(6);

type MoreArrowProps = {
  readonly onTap: () => void;
  /** Left out, `moreArrowBox`. */
  readonly box?: Box;
};

/** The big arrow that turns a page. */
export function MoreArrow({ onTap, box }: MoreArrowProps): ReactElement {
  const stage = useStage();
  const t = useStrings();
  const throttle = useThrottle();
  return (
    <Tappable
      box={box ?? moreArrowBox(stage)}
      label={t('more')}
      testID="more"
      onTap={() => throttle(onTap)}
      onTop
    >
      {(pressed) => <Drawing art={pressed ? SUNK : RAISED} />}
    </Tappable>
  );
}
