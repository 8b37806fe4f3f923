import type { ReactElement } from 'react';

import { atOrigin, centreOf, CrossFade, Drawing, type Point, Tappable } from '@/kit';

import { type OutingLayout, TOY_BOUNDS, toyBox, toyCanvas } from '../outings/layout';
import type { Toy } from '../outings/outing';
import { useStrings } from '../strings';
import { Twinkle } from './Sparkles';

const CHANGE_MS = 420;

type OutingToyProps = {
  readonly layout: OutingLayout;
  readonly toy: Toy;
  readonly foot: Point;
  readonly look: string;
  readonly beckoning: boolean;
  /** As a finger lands on it, or a stroke slides onto it. */
  readonly onTouch: () => void;
};

export function OutingToy({ layout, toy, foot, look, beckoning, onTouch }: OutingToyProps): ReactElement {
  const t = useStrings();
  const box = toyBox(layout, toy, foot);
  const canvas = toyCanvas(layout, foot);
  const within = { ...canvas, x: canvas.x - box.x, y: canvas.y - box.y };
  return (
    <Tappable
      box={box}
      label={t(toy.name)}
      testID={`outing-toy-${toy.name}`}
      onTop
      onDown={onTouch}
      onEnter={onTouch}
    >
      <CrossFade value={look} ms={CHANGE_MS}>
        {(markup) => <Drawing art={{ box: TOY_BOUNDS, markup }} box={within} />}
      </CrossFade>
      {beckoning && <Twinkle at={centreOf(atOrigin(box))} width={box.width} loop />}
    </Tappable>
  );
}
