import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore, type StoreApi, useStore } from 'zustand';

import { TIMING } from '@/constants/timing';
import type { Today } from '@/kit/calendar/calendar';
import { useReduceMotion } from '@/kit/motion/reduceMotion';
import { useShowing } from '@/kit/screen/showing';
import { useLater } from '@/kit/screen/useLater';
import { useDirector } from '@/kit/sound/useDirector';

import { gardenStore } from './gardenStore';
import type { GardenLayout } from './layout';
import { atRest } from './player/moving';
import { advance, nextChangeAt } from './player/player';
import { type Input, respond } from './player/respond';
import { type GardenState, restingGarden, type World } from './player/state';
import { wavingHello } from './scenes/greetings';

export type GardenPlay = {
  readonly store: StoreApi<GardenState>;
  readonly act: (input: Input) => void;
};

type Garden = GardenPlay & Today & { readonly layout: GardenLayout };

export const GardenContext = createContext<Garden | null>(null);

export function useGarden(): Garden {
  const garden = use(GardenContext);
  if (!garden) throw new Error('This belongs inside the Garden');
  return garden;
}

/** Renders again only when this part of the Garden changes. */
export function useGardenState<Part>(select: (state: GardenState) => Part): Part {
  return useStore(useGarden().store, select);
}

/** Runs the scene player: its one timer, its sounds, and the saving of the bed. */
export function useGardenPlay(layout: GardenLayout, today: Today): GardenPlay {
  const [store] = useState(() => {
    const { crop, waterings } = gardenStore.use.getState();
    return createStore(() => wavingHello(restingGarden(layout, { crop, waterings }), performance.now()));
  });
  useEffect(
    () => gardenStore.watchOtherTabs(({ crop, waterings }) => store.setState({ bed: { crop, waterings } })),
    [store],
  );
  const { speak, effect } = useDirector();
  const timer = useLater();

  function run(change: (state: GardenState, world: World) => GardenState): void {
    const now = performance.now();
    const before = store.getState();
    const state = change(before, { ...today, layout, calm: useReduceMotion.getState(), now });
    store.setState({ ...state, due: [] }, true);
    state.due.forEach((sound) => (typeof sound === 'string' ? effect(sound) : speak(sound)));
    if (state.bed !== before.bed) gardenStore.save(state.bed);
    const wait = Math.ceil(nextChangeAt(state) - now);
    if (wait === Infinity) timer.cancel();
    else timer.after(wait, () => run(advance));
  }
  const update = useLatestCallback(run);

  const [play] = useState<GardenPlay>(() => ({
    store,
    act: (input) => update((state, world) => respond(state, world, input)),
  }));

  // Places are in points, so a new layout starts everyone afresh.
  const laidOut = useRef(layout);
  useLayoutEffect(() => {
    if (laidOut.current !== layout) update((state) => restingGarden(layout, state.bed, state));
    laidOut.current = layout;
  }, [layout, update]);
  const showing = useShowing();
  useEffect(() => {
    if (showing) return update(advance);
    // Once it is out of sight, and the next screen has been drawn.
    const covering = setTimeout(() => update(atRest), TIMING.screenFade);
    return () => clearTimeout(covering);
  }, [showing, update]);
  return play;
}
