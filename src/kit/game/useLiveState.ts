import { useRef, useState } from 'react';

/** State, its setter, and a reader for touch handlers: two fingers can lift before React has drawn the first. */
export function useLiveState<State>(first: () => State): [State, (next: State) => void, () => State] {
  const [state, setState] = useState(first);
  const latest = useRef(state);
  const set = (next: State): void => {
    latest.current = next;
    setState(next);
  };
  return [state, set, () => latest.current];
}
