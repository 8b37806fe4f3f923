import isEqual from 'fast-deep-equal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { Box } from '@/utils/geometry';

import { Bubble, type Wanted } from './Bubble';
import { Pair, type PairLook } from './Pair';
import { bubbleBoxIn } from './pairLayout';

type Direction = { readonly look?: PairLook; readonly onTap?: () => void };

const DirectSharedPair = createContext<((direction: Direction) => void) | null>(null);

type SharedCompanionsProps = { readonly box: Box; readonly children: ReactNode };

/** One pair, beneath its children, for each `Companions` among them in turn. On a phone a new pair would blink. */
export function SharedCompanions({ box, children }: SharedCompanionsProps): ReactElement {
  const [look, setLook] = useState<PairLook | undefined>({ box });
  const latest = useRef<Direction>({ look });
  const direct = useCallback((direction: Direction) => {
    if (!isEqual(direction.look, latest.current.look)) setLook(direction.look);
    latest.current = direction;
  }, []);
  return (
    <>
      {look && <Pair {...look} onTap={(answer) => (latest.current.onTap ?? answer)()} />}
      <DirectSharedPair value={direct}>{children}</DirectSharedPair>
    </>
  );
}

export type CompanionsProps = PairLook & {
  /** Shown in a speech bubble: above the pair inside `box`, or in `bubbleBox`. */
  readonly wanted?: Wanted | null;
  readonly bubbleBox?: Box;
  /** Left out, a guide who is tapped gives an answer of their own. */
  readonly onTap?: () => void;
};

export function Companions({ wanted, bubbleBox, onTap, ...look }: CompanionsProps): ReactElement {
  const direct = use(DirectSharedPair);
  useLayoutEffect(() => direct?.({ look, onTap }));
  useLayoutEffect(() => () => direct?.({}), [direct]);
  return (
    <>
      {!direct && <Pair {...look} onTap={(answer) => (onTap ?? answer)()} />}
      {wanted && <Bubble key={wanted.id} box={bubbleBox ?? bubbleBoxIn(look.box)} wanted={wanted} />}
    </>
  );
}
